import CircleX from 'lucide-react-native/icons/circle-x';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { Deal, Stage } from '@/api/generated';
import {
  durations,
  fixedColors,
  getTint,
  Icon,
  radius,
  SCREEN_MARGIN,
  spacing,
  Text,
  useTheme,
} from '@/design';
import { DealCard } from './DealCard';
import { DROP_BAR_HEIGHT, getMovedFinger, isOverDropBar, type BoardGeometry } from './geometry';
import type { BoardDrag } from './useBoardDrag';

const TIMING = { duration: durations.fast };

interface DragOverlayProps {
  deal: Deal;
  stages: readonly Stage[];
  drag: BoardDrag;
  geometry: BoardGeometry;
}

/** The lifted card under the finger, and the targets that close a deal. */
export function DragOverlay({ deal, stages, drag, geometry }: DragOverlayProps) {
  const { colors } = useTheme();
  const { position } = drag;

  const cardStyle = useAnimatedStyle(() => {
    const current = position.get();
    if (!current) {
      return { opacity: 0 };
    }
    const { finger, grabOffset } = current;
    // The card rises and shrinks over the bar, so that it does not hide the target.
    const isOverBar = getMovedFinger(current) !== null && isOverDropBar(finger, geometry);
    return {
      opacity: 1,
      transform: [
        { translateX: finger.x - grabOffset.x },
        { translateY: finger.y - grabOffset.y },
        { translateY: withTiming(isOverBar ? -DROP_BAR_HEIGHT : 0, TIMING) },
        { scale: withTiming(isOverBar ? 0.8 : 1, TIMING) },
        { rotate: '2deg' },
      ],
    };
  });

  return (
    <View style={styles.overlay}>
      <Animated.View
        entering={FadeIn.duration(durations.fast)}
        style={[styles.bar, { backgroundColor: colors.background, borderColor: colors.border }]}
      >
        {[geometry.lostColumnIndex, geometry.wonColumnIndex].map(index => {
          const stage = stages[index];
          return stage && <DropTarget key={stage.id} stage={stage} index={index} drag={drag} />;
        })}
      </Animated.View>
      <Animated.View
        style={[styles.card, { width: geometry.columnStride - SCREEN_MARGIN }, cardStyle]}
      >
        <DealCard deal={deal} style={{ borderColor: colors.accent }} />
      </Animated.View>
    </View>
  );
}

function DropTarget({ stage, index, drag }: { stage: Stage; index: number; drag: BoardDrag }) {
  const { colors } = useTheme();
  const { targetIndex } = drag;
  const colorName = stage.kind === 'won' ? 'success' : 'danger';
  const color = colors[colorName];
  const activeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(targetIndex.get() === index ? 1 : 0, TIMING),
  }));
  return (
    <View
      testID={`drop-target-${stage.kind}`}
      style={[styles.target, { backgroundColor: getTint(color) }]}
    >
      <Animated.View
        style={[
          styles.active,
          { borderColor: color, backgroundColor: getTint(color) },
          activeStyle,
        ]}
      />
      <Icon icon={stage.kind === 'won' ? Trophy : CircleX} color={colorName} />
      <Text weight="bold" color={colorName} numberOfLines={1} style={styles.targetLabel}>
        {stage.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: DROP_BAR_HEIGHT,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.panel,
  },
  targetLabel: { flexShrink: 1 },
  active: { ...StyleSheet.absoluteFill, borderWidth: 2, borderRadius: radius.panel },
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: radius.panel,
    boxShadow: `0 10px 28px ${fixedColors.scrim}`,
  },
});
