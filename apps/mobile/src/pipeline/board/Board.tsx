import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import type { ForecastQuery } from '@/api/dealsApi';
import type { Deal, Forecast, Stage } from '@/api/generated';
import { getStageTotal } from '../dealMove';
import { MoveDealSheet } from '../MoveDealSheet';
import { useMoveDeal } from '../useMoveDeal';
import { DragOverlay } from './DragOverlay';
import { getColumnStride, type BoardGeometry } from './geometry';
import { StageColumn } from './StageColumn';
import { useBoardDrag } from './useBoardDrag';

interface BoardProps {
  stages: readonly Stage[];
  forecast: Forecast;
  filterQuery: ForecastQuery;
  today: string;
}

export function Board({ stages, forecast, filterQuery, today }: BoardProps) {
  const moveDeal = useMoveDeal();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [dealToMove, setDealToMove] = useState<Deal | null>(null);

  const geometry = useMemo<BoardGeometry>(
    () => ({
      ...size,
      columnStride: getColumnStride(size.width),
      columnCount: stages.length,
      wonColumnIndex: stages.findIndex(stage => stage.kind === 'won'),
      lostColumnIndex: stages.findIndex(stage => stage.kind === 'lost'),
    }),
    [size, stages],
  );

  const handleDrop = useCallback(
    (deal: Deal, columnIndex: number) => {
      const stage = stages[columnIndex];
      if (stage) {
        moveDeal(deal, stage);
      }
    },
    [moveDeal, stages],
  );
  const { drag, scrollRef, liftedDeal } = useBoardDrag(geometry, handleDrop);

  return (
    <Animated.View
      ref={drag.boardRef}
      testID="board"
      style={styles.board}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers can report an empty layout.
        if (layout.width > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        snapToInterval={geometry.columnStride}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingRight: size.width - geometry.columnStride }}
      >
        {size.width > 0 &&
          stages.map((stage, index) => (
            <StageColumn
              key={stage.id}
              stage={stage}
              index={index}
              total={getStageTotal(forecast, stage.id)}
              filterQuery={filterQuery}
              today={today}
              size={{ width: geometry.columnStride, height: size.height }}
              drag={drag}
              liftedDeal={liftedDeal}
              onRequestMove={setDealToMove}
            />
          ))}
      </Animated.ScrollView>
      {liftedDeal && (
        <DragOverlay deal={liftedDeal} stages={stages} drag={drag} geometry={geometry} />
      )}
      <MoveDealSheet
        deal={dealToMove}
        stages={stages}
        onMove={moveDeal}
        onClose={() => setDealToMove(null)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
});
