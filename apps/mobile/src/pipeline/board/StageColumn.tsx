import { FlashList } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { ForecastQuery } from '@/api/dealsApi';
import type { Deal, Stage, StageTotal } from '@/api/generated';
import {
  durations,
  getTint,
  QueryView,
  radius,
  Row,
  SCREEN_MARGIN,
  Skeleton,
  SkeletonGroup,
  spacing,
  Text,
  useRefreshControl,
  useTheme,
} from '@/design';
import { formatNumber, formatPercent, formatPesos } from '@/format';
import { formatDealCount, isOverdue } from '../labels';
import { dealKeys, useDeals } from '../queries';
import { StageDot } from '../StageDot';
import { DraggableDealCard } from './DraggableDealCard';
import type { BoardDrag } from './useBoardDrag';

const PAGE_SIZE = 20;
const CARD_HEIGHT = 104;
/** In a narrower column, divided by the text scale, every header has its totals on a second line. */
const MIN_WIDTH_FOR_ONE_LINE_HEADER = 290;

interface StageColumnProps {
  stage: Stage;
  index: number;
  total: StageTotal;
  filterQuery: ForecastQuery;
  today: string;
  size: { width: number; height: number };
  drag: BoardDrag;
  liftedDeal: Deal | null;
  onRequestMove: (deal: Deal) => void;
}

export function StageColumn({
  stage,
  index,
  total,
  filterQuery,
  today,
  size,
  drag,
  liftedDeal,
  onRequestMove,
}: StageColumnProps) {
  const { t } = useTranslation('pipeline');
  const { colors } = useTheme();
  const client = useQueryClient();
  const deals = useDeals({ ...filterQuery, stageId: stage.id, limit: PAGE_SIZE });
  const refreshControl = useRefreshControl(() =>
    client.invalidateQueries({ queryKey: dealKeys.all }),
  );

  const { targetIndex } = drag;
  const acceptsDrop = liftedDeal !== null && liftedDeal.stageId !== stage.id;
  const highlight = useAnimatedStyle(() => ({
    opacity: withTiming(acceptsDrop && targetIndex.get() === index ? 1 : 0, {
      duration: durations.fast,
    }),
  }));

  const emptyColumn = (
    <View style={[styles.empty, { borderColor: colors.borderStrong }]}>
      <Text variant="caption" color="textMuted" align="center">
        {t('board.emptyColumn')}
      </Text>
    </View>
  );

  return (
    <View role="group" aria-label={stage.name} style={[styles.column, size]}>
      <Animated.View
        style={[
          styles.highlight,
          { backgroundColor: getTint(colors.accent), borderColor: colors.accent },
          highlight,
        ]}
      />
      <ColumnHeader stage={stage} total={total} width={size.width} />
      <QueryView query={deals.query} skeleton={<ColumnSkeleton />}>
        {() => (
          <FlashList
            data={deals.items}
            keyExtractor={deal => deal.id}
            renderItem={({ item }) => (
              <DraggableDealCard
                deal={item}
                drag={drag}
                isLifted={item.id === liftedDeal?.id}
                isOverdue={isOverdue(item, stage, today)}
                onRequestMove={onRequestMove}
              />
            )}
            // A deal that arrives at the top must come into view.
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
            onEndReached={deals.loadMore}
            ListEmptyComponent={emptyColumn}
            ListFooterComponent={
              deals.isLoadingMore ? <ActivityIndicator color={colors.textMuted} /> : null
            }
          />
        )}
      </QueryView>
    </View>
  );
}

interface ColumnHeaderProps {
  stage: Stage;
  total: StageTotal;
  width: number;
}

function ColumnHeader({ stage, total, width }: ColumnHeaderProps) {
  const { fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_WIDTH_FOR_ONE_LINE_HEADER;
  const amount = formatPesos(total.totalCOP);
  return (
    <Row
      accessible
      role="heading"
      aria-label={[stage.name, formatDealCount(total.dealCount), amount].join(', ')}
      wrap
      justify="space-between"
      style={styles.header}
    >
      <Row style={isStacked ? styles.fullWidth : styles.name}>
        <StageDot stage={stage} />
        <Text weight="bold" numberOfLines={1} style={styles.name}>
          {stage.name}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {[formatNumber(total.dealCount), formatPercent(stage.probability), amount].join(' · ')}
      </Text>
    </Row>
  );
}

function ColumnSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={CARD_HEIGHT} borderRadius={radius.panel} />
      <Skeleton height={CARD_HEIGHT} borderRadius={radius.panel} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  column: { paddingLeft: SCREEN_MARGIN },
  highlight: {
    position: 'absolute',
    top: spacing.xs,
    bottom: 0,
    left: SCREEN_MARGIN - 6,
    right: -6,
    borderWidth: 1,
    borderRadius: radius.panel + spacing.xs,
  },
  header: { rowGap: 0, paddingTop: spacing.md, paddingBottom: spacing.sm },
  name: { flexShrink: 1 },
  fullWidth: { width: '100%' },
  empty: {
    minHeight: CARD_HEIGHT,
    justifyContent: 'center',
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.panel,
  },
  skeleton: { padding: 0, gap: spacing.sm },
});
