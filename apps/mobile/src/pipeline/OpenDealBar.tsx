import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Icon,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/design';
import { formatPesos } from '@/format';
import { useAppNavigation } from '@/navigation';
import { getStageTone } from './labels';
import { useDeals, useStage } from './queries';

/** The contact's latest open deal, under a chat's header. Renders nothing without one. */
export function OpenDealBar({ contactId }: { contactId: string }) {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const [deal] = useDeals({ contactId, kind: 'open', limit: 1 }).items;
  const stage = useStage(deal?.stageId);
  if (!deal) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.push('DealDetail', { dealId: deal.id })}
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Icon icon={SquareKanban} size={16} color="accent" />
      <Text variant="caption" weight="bold" numberOfLines={1} style={styles.title}>
        {deal.title}
      </Text>
      <Text variant="caption" weight="bold">
        {formatPesos(deal.amountCOP)}
      </Text>
      {stage && (
        <View style={styles.stage}>
          <Badge label={stage.name} tone={getStageTone(stage)} />
        </View>
      )}
      <Icon icon={ChevronRight} size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    borderBottomWidth: 1,
  },
  title: { flex: 1 },
  stage: { maxWidth: '30%' },
});
