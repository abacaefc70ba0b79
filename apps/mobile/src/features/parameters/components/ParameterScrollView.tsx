import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useShortcutHandlers } from '@/features/shortcuts/hooks/useShortcutHandlers';
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { clampValue } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import type { Direction } from '@polyrow/ui';

import { ParameterCursorContext } from '../cursor-context';

const SCROLL_REPORT_INTERVAL_MS = 50;

interface ParameterScrollViewProps {
  children: ReactNode;
  /** For a caller that also scrolls. */
  scrollRef?: RefObject<ScrollView | null>;
  style?: StyleProp<ViewStyle>;
  contentContainerStyle?: StyleProp<ViewStyle>;
}

/** A scroll view in which ← and → move a cursor between the parameters' controls. */
export function ParameterScrollView({
  children,
  scrollRef: callerScrollRef,
  style,
  contentContainerStyle,
}: ParameterScrollViewProps) {
  const isMotionReduced = useReducedMotion();
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = callerScrollRef ?? ownScrollRef;
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offsetY: 0, height: 0 });
  const targetIds = useRef(new Set<string>());
  const [targetId, setTargetId] = useState<string | null>(null);

  function moveCursor(direction: Direction) {
    const ids = [...targetIds.current];
    const index = targetId === null ? -1 : ids.indexOf(targetId);
    setTargetId(ids.at(index === -1 ? 0 : (index + direction) % ids.length) ?? null);
  }

  function addTarget(id: string) {
    targetIds.current.add(id);
    return () => void targetIds.current.delete(id);
  }

  function scrollToView(view: View) {
    if (contentRef.current === null) return;
    view.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const { offsetY, height: viewportHeight } = viewport.current;
      const nextY = clampValue(offsetY, y + height + spacing.md - viewportHeight, y - spacing.md);
      scrollRef.current?.scrollTo({ y: Math.max(0, nextY), animated: !isMotionReduced });
    });
  }

  useShortcutHandlers(
    {
      moveLeft: () => moveCursor(-1),
      moveRight: () => moveCursor(1),
      deselect: () => setTargetId(null),
    },
    useIsScreenVisible(),
  );

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offsetY = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={SCROLL_REPORT_INTERVAL_MS}
      style={style}
      contentContainerStyle={styles.content}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentContainerStyle]}>
        <ParameterCursorContext value={{ targetId, addTarget, scrollToView }}>
          {children}
        </ParameterCursorContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
