import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/state/useIsOnline';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { getTint, MIN_TOUCH_SIZE, radius, spacing, toneColorNames, type Tone } from './tokens';
import { Touchable } from './Touchable';

export interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone = 'accent', icon, action, style }: BannerProps) {
  const { colors } = useTheme();
  const color = toneColorNames[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: getTint(colors[color]) }, style]}
    >
      <Icon icon={icon ?? (isAlert ? TriangleAlert : Info)} size={18} color={color} />
      <Text color={color} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text weight="bold" color={color} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

export interface InlineErrorProps {
  message?: string;
  onRetry?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function InlineError({ message, onRetry, style }: InlineErrorProps) {
  const { t } = useTranslation('design');
  return (
    <Banner
      tone="danger"
      message={message ?? t('loadFailed')}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
      style={style}
    />
  );
}

export function OfflineBanner() {
  const { t } = useTranslation('design');
  const { colors } = useTheme();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row
      role="status"
      aria-live="polite"
      justify="center"
      style={[styles.offline, { backgroundColor: getTint(colors.warning) }]}
    >
      <Icon icon={WifiOff} size={14} color="warning" />
      <Text variant="caption" weight="semiBold" color="warning">
        {t('offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  message: { flex: 1, fontSize: 13, lineHeight: 18, paddingVertical: spacing.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { fontSize: 13 },
  offline: { marginBottom: spacing.sm, paddingVertical: 6, paddingHorizontal: spacing.lg },
});
