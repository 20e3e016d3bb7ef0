import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { durations, MIN_TOUCH_SIZE, radius, SCREEN_MARGIN, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useKeyboardHeight } from './useKeyboardHeight';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 7000;
/** Clears the tab bar, a footer and the chat composer. */
const BOTTOM_OFFSET = 84;

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'danger';
  /** Adds the Deshacer action. */
  onUndo?: () => void;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires an OverlayProvider ancestor');
  }
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      (toast.onUndo ?? toast.action) ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function Toast({
  message,
  tone,
  onUndo,
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }) {
  const { t } = useTranslation('design');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const button = onUndo ? { label: t('undo'), onPress: onUndo } : action;
  const surface = {
    bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET,
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.borderStrong,
    pointerEvents: button ? 'auto' : 'none',
  } as const;

  return (
    <Animated.View
      entering={FadeIn.duration(durations.fast)}
      role="status"
      style={[styles.toast, surface]}
    >
      {tone && (
        <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} size={18} color={tone} />
      )}
      <View style={styles.message}>
        <Text>{message}</Text>
      </View>
      {button && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            button.onPress();
          }}
        >
          <Text weight="bold" color="accent">
            {button.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
