import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { measure } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Deal } from '@/api/generated';
import { getContactName } from '@/contacts/labels';
import { radius, spacing, Touchable, useTheme } from '@/design';
import { formatPesos } from '@/format';
import { useAppNavigation } from '@/navigation';
import { DealCard } from './DealCard';
import { NO_TARGET } from './geometry';
import type { BoardDrag } from './useBoardDrag';

const LIFT_DELAY_MS = 300;

interface DraggableDealCardProps {
  deal: Deal;
  drag: BoardDrag;
  isLifted: boolean;
  isOverdue: boolean;
  onRequestMove: (deal: Deal) => void;
}

/** Without a long-press handler, releasing a lifted card would also count as a press. */
function ignoreLongPress() {}

export const DraggableDealCard = memo(function DraggableDealCard({
  deal,
  drag,
  isLifted,
  isOverdue,
  onRequestMove,
}: DraggableDealCardProps) {
  const { t } = useTranslation('pipeline');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { boardRef, position, targetIndex, liftDeal, dropDeal } = drag;
  const label = t('board.cardLabel', {
    title: deal.title,
    amount: formatPesos(deal.amountCOP),
    contact: getContactName(deal.contact),
  });
  const liftThisDeal = () => liftDeal(deal);

  const gesture = usePanGesture({
    activateAfterLongPress: LIFT_DELAY_MS,
    onActivate: event => {
      'worklet';
      const board = measure(boardRef);
      if (board) {
        const origin = { x: event.absoluteX - board.pageX, y: event.absoluteY - board.pageY };
        position.set({ origin, finger: origin, grabOffset: { x: event.x, y: event.y } });
        scheduleOnRN(liftThisDeal);
      }
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      const current = position.get();
      if (current) {
        const finger = { x: current.origin.x + translationX, y: current.origin.y + translationY };
        position.set({ ...current, finger });
      }
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      scheduleOnRN(dropDeal, canceled ? NO_TARGET : targetIndex.get());
    },
  });

  // A teammate can move or delete the lifted deal, which removes the card and its gesture.
  const cancelDragRef = useRef<(() => void) | null>(null);
  useEffect(() => {
    cancelDragRef.current = isLifted ? () => dropDeal(NO_TARGET) : null;
  }, [dropDeal, isLifted]);
  useEffect(() => () => cancelDragRef.current?.(), []);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={styles.slot}>
        <Touchable
          aria-label={isOverdue ? `${label}, ${t('deal.overdue')}` : label}
          accessibilityHint={t('board.cardHint')}
          accessibilityActions={[{ name: 'move', label: t('move.title') }]}
          onAccessibilityAction={() => onRequestMove(deal)}
          onPress={() => navigation.navigate('DealDetail', { dealId: deal.id })}
          onLongPress={ignoreLongPress}
          delayLongPress={LIFT_DELAY_MS}
        >
          <DealCard deal={deal} isOverdue={isOverdue} style={isLifted && styles.hidden} />
        </Touchable>
        {isLifted && <View style={[styles.outline, { borderColor: colors.borderStrong }]} />}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  slot: { marginBottom: spacing.sm },
  hidden: { opacity: 0 },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.panel,
    pointerEvents: 'none',
  },
});
