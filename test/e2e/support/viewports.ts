export const VIEWPORTS = {
  phone: {width: 390, height: 844},
  tablet: {width: 1180, height: 820},
  tabletPortrait: {width: 820, height: 1180},
};
