import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface TimelineStripProps extends ViewProps {
  gesture: ComposedGesture;
  scrollOffset: SharedValue<number>;
  contentWidth: number;
  children: ReactNode;
}

/** A strip above or below the notes that scrolls with them. Gestures get viewport coordinates. */
export function TimelineStrip(props: TimelineStripProps) {
  const { gesture, scrollOffset, contentWidth, children, ...viewProps } = props;
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() }],
  }));
  return (
    <GestureDetector gesture={gesture}>
      <View {...viewProps} collapsable={false} style={styles.strip}>
        <Animated.View style={[styles.content, { width: contentWidth }, contentStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
});
