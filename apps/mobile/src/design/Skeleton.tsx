import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Column, Row } from './Stack';
import { useTheme } from './ThemeProvider';
import { radius, SCREEN_MARGIN, spacing } from './tokens';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder block. `SkeletonGroup` animates and announces a set of them. */
export function Skeleton({ width = '100%', height = 14, borderRadius = 7, style }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius, backgroundColor: colors.border }, style]} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
  const { t } = useTranslation('design');
  const opacity = useSharedValue(0.9);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, style, pulse]}
    >
      {children}
    </Animated.View>
  );
}

interface ListSkeletonProps {
  rowCount?: number;
  hasAvatar?: boolean;
}

export function ListSkeleton({ rowCount = 7, hasAvatar = true }: ListSkeletonProps) {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          {hasAvatar && <Skeleton width={48} height={48} borderRadius={radius.full} />}
          <Column fill gap="sm">
            <Skeleton width={index % 2 ? '40%' : '55%'} />
            <Skeleton width={index % 3 ? '85%' : '70%'} height={12} />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

interface PanelSkeletonProps {
  heights?: readonly number[];
}

/** For detail screens and forms: one block per entry of `heights`. */
export function PanelSkeleton({ heights = [120, 64, 64, 64] }: PanelSkeletonProps) {
  return (
    <SkeletonGroup>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} borderRadius={radius.panel} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { padding: SCREEN_MARGIN, gap: spacing.md, overflow: 'hidden', flexShrink: 1 },
  list: { gap: spacing.xl },
});
