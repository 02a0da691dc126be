import {useScrollToTop} from '@react-navigation/native';
import {type ReactElement, type RefObject, useRef} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet} from 'react-native';
import {useBottomInset} from '../navigation/layout';
import {spacing} from '../styles/theme';
import {type RefreshHandler, useRefreshControl} from './useRefreshControl';

interface ScreenScrollProps extends ScrollViewProps {
  ref?: RefObject<ScrollView | null>;
  onRefresh?: RefreshHandler;
}

/** A screen's scrolling body. It spaces its children, which are normally Sections. */
export function ScreenScroll({
  ref,
  onRefresh,
  contentContainerStyle,
  ...props
}: ScreenScrollProps): ReactElement {
  const defaultRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? defaultRef;
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: useBottomInset()},
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1, gap: spacing.xl}});
