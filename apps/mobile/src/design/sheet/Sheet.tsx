import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../Text';
import { useTheme } from '../ThemeProvider';
import { durations, radius, SCREEN_MARGIN, spacing } from '../tokens';
import { useKeyboardHeight } from '../useKeyboardHeight';
import { SheetContainer, useHideUnderlay } from './modality';

const ANIMATION = { duration: durations.normal };

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  message?: string;
  /** Keeps the sheet at full height, for content that a search resizes. */
  isTall?: boolean;
  /** Leaves vertical drags to the content, such as a picker wheel. */
  hasScrollingControl?: boolean;
  children?: ReactNode;
}

/** A bottom sheet whose padded content scrolls and stays above the keyboard. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation('design');
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('close')}
      accessibilityHint={t('closeSheetHint')}
    />
  );
}

/** Presents on mount. `BottomSheetModal` plays its closing animation after it unmounts. */
function OpenSheet({
  onClose,
  title,
  message,
  isTall = false,
  hasScrollingControl = false,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  // Not the library's `bottomInset`: a presented sheet keeps its position when that prop changes.
  const paddingBottom = spacing.lg + Math.max(keyboardHeight, insets.bottom);
  useHideUnderlay();

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => {
      isMountedRef.current = false;
      backSubscription.remove();
    };
  }, []);

  // A notification can open another screen while the sheet's own stays mounted below it.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  // After an unmount, `onClose` could close the next sheet that shares the caller's state.
  function handleDismiss() {
    if (isMountedRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      enableContentPanningGesture={!hasScrollingControl}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? ['100%'] : undefined}
      topInset={insets.top + spacing.xl}
      containerComponent={SheetContainer}
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom }]}
        >
          {title ? (
            <Text variant="heading" role="heading">
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="message" color="textMuted">
              {message}
            </Text>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.borderStrong }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm, gap: spacing.md },
});
