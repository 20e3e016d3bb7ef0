import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useDerivedValue,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Deal } from '@/api/generated';
import { useNative } from '@/native';
import {
  getEdgeDirection,
  getMovedFinger,
  getTargetColumnIndex,
  NO_TARGET,
  type BoardGeometry,
  type DragPosition,
} from './geometry';

/** How long a card rests at an edge before the board advances one column. */
const EDGE_SCROLL_DELAY_MS = 550;

/** What a card needs to start, follow and end a drag. Positions stay on the UI thread. */
export interface BoardDrag {
  boardRef: AnimatedRef<View>;
  position: SharedValue<DragPosition | null>;
  targetIndex: DerivedValue<number>;
  liftDeal: (deal: Deal) => void;
  dropDeal: (columnIndex: number) => void;
}

export function useBoardDrag(
  geometry: BoardGeometry,
  onDrop: (deal: Deal, columnIndex: number) => void,
) {
  const { haptics } = useNative();
  const boardRef = useAnimatedRef<View>();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useScrollOffset(scrollRef);
  const position = useSharedValue<DragPosition | null>(null);
  const edgeDwellMs = useSharedValue(0);
  const [liftedDeal, setLiftedDeal] = useState<Deal | null>(null);
  const liftedDealRef = useRef<Deal | null>(null);

  const targetIndex = useDerivedValue(() => {
    const finger = getMovedFinger(position.get());
    return finger ? getTargetColumnIndex(finger, scrollX.get(), geometry) : NO_TARGET;
  });

  const signalNewTarget = useCallback(() => haptics.trigger('selection'), [haptics]);
  useAnimatedReaction(
    () => targetIndex.get(),
    (index, previousIndex) => {
      if (index !== NO_TARGET && previousIndex !== NO_TARGET && index !== previousIndex) {
        scheduleOnRN(signalNewTarget);
      }
    },
  );

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const finger = getMovedFinger(position.get());
    const direction = finger ? getEdgeDirection(finger, geometry) : 0;
    edgeDwellMs.set(direction === 0 ? 0 : edgeDwellMs.get() + (timeSincePreviousFrame ?? 0));
    if (edgeDwellMs.get() >= EDGE_SCROLL_DELAY_MS) {
      edgeDwellMs.set(0);
      const nextIndex = Math.round(scrollX.get() / geometry.columnStride) + direction;
      const index = Math.min(Math.max(nextIndex, 0), geometry.columnCount - 1);
      scrollTo(scrollRef, index * geometry.columnStride, 0, true);
    }
  }, false);
  useEffect(() => edgeScroll.setActive(liftedDeal !== null), [edgeScroll, liftedDeal]);

  const drag = useMemo<BoardDrag>(
    () => ({
      boardRef,
      position,
      targetIndex,
      liftDeal: deal => {
        haptics.trigger('longPress');
        liftedDealRef.current = deal;
        setLiftedDeal(deal);
      },
      dropDeal: columnIndex => {
        const deal = liftedDealRef.current;
        liftedDealRef.current = null;
        position.set(null);
        setLiftedDeal(null);
        if (deal) {
          onDrop(deal, columnIndex);
        }
      },
    }),
    [boardRef, haptics, onDrop, position, targetIndex],
  );

  return { drag, scrollRef, liftedDeal };
}
