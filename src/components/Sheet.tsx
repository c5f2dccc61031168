import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useContext, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { DURATION_MS, MAX_CONTENT_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './overlay/Overlay';
import { IsOverlayOpenContext } from './overlay/useOpenProgress';
import { IsInSheetContext } from './sheetContext';

const ANIMATION = { duration: DURATION_MS.normal, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** When false, only `isOpen` closes the sheet. */
  isDismissible?: boolean;
  /** Mounted only while the sheet is open, and outside the caller's React contexts. */
  children: ReactNode;
}

/** A modal bottom sheet that is as tall as its content and scrolls when the window is not. */
export function Sheet({ isOpen, isDismissible = true, ...panelProps }: SheetProps): ReactElement {
  const dismiss = isDismissible ? panelProps.onClose : undefined;
  return (
    <Overlay
      isOpen={isOpen}
      label={panelProps.title}
      onRequestClose={dismiss}
      onScrimPress={dismiss}
    >
      <SheetPanel {...panelProps} isDismissible={isDismissible} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  onClose,
  isDismissible,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isOpen = useContext(IsOverlayOpenContext);
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      topInset={insets.top + SPACING.sm}
      enablePanDownToClose={isDismissible}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      // A vertical threshold leaves horizontal drags to the sliders in the content.
      activeOffsetY={[-10, 10]}
      backgroundComponent={null}
      handleComponent={null}
      onClose={isOpen ? onClose : undefined}
      style={[styles.sheet, { marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
        {/* A sticky child's style moves to a native wrapper, so the layout is one level down. */}
        <View>
          <View style={styles.header}>
            <View style={styles.grabber} />
            <AppText role="heading" variant="headline" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {isDismissible && (
              <IconButton icon="close" label="Close" onPress={onClose} style={styles.closeButton} />
            )}
          </View>
        </View>
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    backgroundColor: colors.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  header: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    backgroundColor: colors.sheet,
  },
  grabber: { width: 36, height: 5, borderRadius: 3, backgroundColor: colors.disabled },
  title: { marginHorizontal: TOUCH_TARGET + SPACING.md, textAlign: 'center' },
  closeButton: { position: 'absolute', top: SPACING.md, right: SPACING.sm },
  content: { gap: SPACING.xl, paddingTop: SPACING.xs, paddingHorizontal: SPACING.xl },
}));
