import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Deal, Stage } from '@/api/generated';
import { Badge, Column, Panel, radius, Row, Text, toneColorNames, useTheme } from '@/design';
import { formatPercent, formatPesos } from '@/format';
import { getStageTone } from './labels';

/** Longer amounts use the smaller title size, which fits a narrow phone. */
const MAX_LARGE_AMOUNT_LENGTH = 13;

interface DealSummaryProps {
  deal: Deal;
  stage: Stage;
  stages: readonly Stage[];
}

export function DealSummary({ deal, stage, stages }: DealSummaryProps) {
  const { t } = useTranslation('pipeline');
  const { colors } = useTheme();
  const tone = getStageTone(stage);
  const amount = formatPesos(deal.amountCOP);
  const openStages = stages.filter(item => item.kind === 'open');
  const reachedCount = stage.kind === 'open' ? openStages.indexOf(stage) + 1 : openStages.length;

  return (
    <Panel>
      <Column gap="none">
        <Text variant="rowTitle" role="heading">
          {deal.title}
        </Text>
        <Text
          variant={amount.length > MAX_LARGE_AMOUNT_LENGTH ? 'heading' : 'amount'}
          maxFontSizeMultiplier={1.1}
        >
          {amount}
        </Text>
      </Column>
      <Row gap="xs" aria-hidden>
        {openStages.map((item, index) => (
          <View
            key={item.id}
            style={[
              styles.step,
              { backgroundColor: colors[index < reachedCount ? toneColorNames[tone] : 'border'] },
            ]}
          />
        ))}
      </Row>
      <Row wrap justify="space-between">
        <Badge label={`${stage.name} · ${formatPercent(stage.probability)}`} tone={tone} />
        <Text variant="caption" color="textMuted">
          {t('deal.weighted', { amount: formatPesos((deal.amountCOP * stage.probability) / 100) })}
        </Text>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: 6, borderRadius: radius.full },
});
