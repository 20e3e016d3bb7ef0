import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineError, radius, Skeleton, SkeletonGroup, spacing, Text, useTheme } from '@/design';
import { useIsOnline } from '@/state';
import { GUTTER_WIDTH, HOUR_HEIGHT } from './metrics';

interface GridStatusProps {
  query: UseQueryResult;
  isEmpty: boolean;
}

/** Covers the top of the grid with its loading, error or empty state. The grid keeps its scroll. */
export function GridStatus({ query, isEmpty }: GridStatusProps) {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  if (query.isError && isOnline) {
    return (
      <View style={[styles.error, { backgroundColor: colors.background }]}>
        <InlineError onRetry={() => void query.refetch()} />
      </View>
    );
  }
  if (query.isPending && isOnline) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton height={HOUR_HEIGHT - spacing.xs} borderRadius={radius.chip} />
        <Skeleton height={HOUR_HEIGHT / 2} borderRadius={radius.chip} />
        <Skeleton height={HOUR_HEIGHT - spacing.xs} borderRadius={radius.chip} />
      </SkeletonGroup>
    );
  }
  if (!isEmpty) {
    return null;
  }
  return (
    <View style={[styles.hint, { backgroundColor: colors.surfaceRaised }]}>
      <Text variant="caption" color="textMuted" align="center">
        {t(query.data === undefined ? 'notCached' : 'emptyDay')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { position: 'absolute', top: 0, left: 0, right: 0, padding: spacing.md },
  skeleton: {
    position: 'absolute',
    top: 0,
    left: GUTTER_WIDTH - spacing.md,
    right: 0,
    gap: HOUR_HEIGHT,
    pointerEvents: 'none',
  },
  hint: {
    position: 'absolute',
    top: HOUR_HEIGHT / 2,
    left: GUTTER_WIDTH + spacing.xs,
    right: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.chip,
    pointerEvents: 'none',
  },
});
