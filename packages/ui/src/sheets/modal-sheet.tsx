import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { use, useEffect, useId, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, sizes, spacing } from '@polyrow/theme';

import { AppText } from '../foundation/app-text';
import { timings } from '../foundation/timing';
import { useMeasuredSize } from '../foundation/use-measured-size';
import { SheetContext } from './sheet-context';
import { useSheetRegistration } from './sheet-stack';

export interface SheetProps {
  isOpen: boolean;
  /** Must set `isOpen` to false, unless the sheet is persistent. */
  onClose: () => void;
  title: string;
  /** Beside the title, or under it when both do not fit. */
  detail?: string;
}

export interface ModalSheetProps extends SheetProps {
  /**
   * Mounted only while open, under `UiProvider`: contexts provided below that are not visible.
   * Keep the state of a text field in a component inside the sheet, so that typing is synchronous.
   */
  children: ReactNode;
  /** Stays in view while the children scroll. For the main buttons of a sheet that can be long. */
  footer?: ReactNode;
  /** A narrower window's width applies instead, without its side insets. */
  maxWidth?: number;
  /** Ignores backdrop taps and drags. Back and Escape still call `onClose`. */
  isPersistent?: boolean;
}

export function ModalSheet({ isOpen, ...sheetProps }: ModalSheetProps) {
  // The portal's host has no keys, so a sheet would inherit the state of one that closes as it opens.
  const id = useId();
  if (!isOpen) return null;
  return (
    <Portal>
      <OpenSheet key={id} {...sheetProps} />
    </Portal>
  );
}

function OpenSheet({
  onClose,
  title,
  detail,
  children,
  footer,
  maxWidth = sizes.sheetMaxWidth,
  isPersistent = false,
}: Omit<ModalSheetProps, 'isOpen'>) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [hasOpened, setHasOpened] = useState(false);
  // Measured here, because enableFooterMarginAdjustment does not always resize the sheet.
  const [footerSize, onFooterLayout] = useMeasuredSize();
  const paddingBottom = footer ? footerSize.height : insets.bottom + spacing.md;
  const topInset = insets.top + spacing.xxl;
  const isTopmost = useSheetRegistration(onClose);
  // A sheet rises only for its own fields, so the keyboard of a field behind it would cover it.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="dialog"
      aria-modal={isTopmost}
      importantForAccessibility={isTopmost ? 'auto' : 'no-hide-descendants'}
      aria-label={title}
      onAccessibilityEscape={() => onClose()}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        entering={FadeIn.duration(motion.sheetMs)}
        exiting={FadeOut.duration(motion.sheetMs)}
        style={styles.backdrop}
      />
      <Animated.View
        exiting={SlideOutDown.duration(motion.sheetMs)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label="Close sheet"
          disabled={isPersistent}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <SheetContext value={{ title, detail, footer, onFooterLayout, hasOpened, onClose }}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={timings.sheet}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHeader}
            footerComponent={footer ? SheetFooter : undefined}
            // Only the header drags the sheet, so that knobs and lists keep their own drags.
            enableContentPanningGesture={false}
            enablePanDownToClose={!isPersistent}
            keyboardBlurBehavior="restore"
            topInset={topInset}
            maxDynamicContentSize={height - topInset}
            onChange={() => setHasOpened(true)}
            onClose={onClose}
            style={{
              marginHorizontal: Math.max(insets.left, insets.right, (width - maxWidth) / 2),
            }}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom }]}>{children}</View>
            </BottomSheetScrollView>
          </BottomSheet>
        </SheetContext>
      </Animated.View>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function SheetHeader() {
  const sheet = use(SheetContext);
  return (
    <View style={styles.header}>
      <View style={styles.grabber} />
      <View style={styles.titleRow}>
        <AppText role="heading" variant="sheetTitle" numberOfLines={2} style={styles.title}>
          {sheet?.title}
        </AppText>
        {!!sheet?.detail && (
          <AppText variant="detail" tone="muted" numberOfLines={2} style={styles.detail}>
            {sheet.detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

function SheetFooter(props: BottomSheetFooterProps) {
  const insets = useSafeAreaInsets();
  const sheet = use(SheetContext);
  return (
    <BottomSheetFooter {...props}>
      <View
        onLayout={sheet?.onFooterLayout}
        style={[
          styles.content,
          styles.footer,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        {sheet?.footer}
      </View>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.surfaceLow,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.outlineStrong,
  },
  header: { gap: 14, paddingTop: spacing.sm, paddingBottom: 14, paddingHorizontal: spacing.lg },
  grabber: {
    alignSelf: 'center',
    width: 42,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.disabled,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1 },
  content: { gap: 10, paddingHorizontal: spacing.lg },
  footer: { paddingTop: 10, backgroundColor: colors.surfaceLow },
});
