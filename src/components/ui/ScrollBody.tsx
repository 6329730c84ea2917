import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { sizes } from '../../theme';
import { useScrollEdgeProps } from './screenSurface';
import { ScrollContainerContext, useScrollIntoView } from './useScrollIntoView';

interface ScrollBodyProps extends ScrollViewProps {
  /** Adds the page margin. ListRow and SectionHeader bring their own. */
  hasMargin?: boolean;
}

/** The scrolling part of a screen or sheet. It keeps a focused input in view. */
export function ScrollBody({
  hasMargin = false,
  contentContainerStyle,
  onScroll,
  ...scrollViewProps
}: ScrollBodyProps): ReactElement {
  const edgeProps = useScrollEdgeProps();
  const scrollViewRef = useRef<ScrollView>(null);
  const { container, viewportProps, trackOffset } = useScrollIntoView(y =>
    scrollViewRef.current?.scrollTo({ y, animated: false }),
  );
  return (
    <ScrollContainerContext value={container}>
      <View {...viewportProps} collapsable={false} style={styles.viewport}>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          style={edgeProps.style}
          {...scrollViewProps}
          onScroll={event => {
            trackOffset(event.nativeEvent.contentOffset.y);
            onScroll?.(event);
          }}
          contentContainerStyle={[
            styles.content,
            edgeProps.contentContainerStyle,
            hasMargin && styles.margin,
            contentContainerStyle,
          ]}
        />
      </View>
    </ScrollContainerContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1 },
  margin: { paddingHorizontal: sizes.pageMargin },
});
