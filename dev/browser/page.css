@font-face {
  font-family: 'Inter-Regular';
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-ExtraBold';
  src: url('../../src/assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000009;
  color-scheme: dark;
}
#root {
  display: flex;
}

/* Phones draw overlay scroll bars, which take no width. */
* {
  scrollbar-width: none;
}

option {
  background: #1a1a22;
}

/* A covered screen keeps its layout and scroll position, but leaves the focus order. */
[aria-hidden='true']:has([data-testid='screen']) {
  visibility: hidden;
}
