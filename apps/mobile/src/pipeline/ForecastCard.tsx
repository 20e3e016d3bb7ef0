import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Forecast } from '@/api/generated';
import { Badge, Column, IconButton, Panel, Row, SCREEN_MARGIN, spacing, Text } from '@/design';
import { formatDate, formatPercent, formatPesos, useTimeZone } from '@/format';
import { TrendChart } from './TrendChart';
import { getPercentChange } from './trendPath';

/** On a shorter window the chart starts hidden, which leaves room for the board. */
const MIN_WINDOW_HEIGHT_FOR_CHART = 720;
/** The width that the card needs besides the amount, and a digit's width per point of font size. */
const RESERVED_WIDTH = 136;
const CHARACTER_WIDTH_RATIO = 0.58;
const MAX_AMOUNT_FONT_SIZE = 34;

export function ForecastCard({ forecast }: { forecast: Forecast }) {
  const { t } = useTranslation('pipeline');
  const timeZone = useTimeZone();
  const window = useWindowDimensions();
  const [isChartShown, setIsChartShown] = useState(window.height >= MIN_WINDOW_HEIGHT_FOR_CHART);

  const values = forecast.trend.map(point => point.forecastCOP);
  const [firstPoint] = forecast.trend;
  const change = getPercentChange(values);
  const amount = formatPesos(forecast.forecastCOP);
  const fontSize = Math.min(
    MAX_AMOUNT_FONT_SIZE,
    (window.width - RESERVED_WIDTH) / (amount.length * CHARACTER_WIDTH_RATIO),
  );

  return (
    <Panel testID="forecast" style={styles.card}>
      <Column gap="none">
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="label" color="textMuted" role="heading">
            {t('forecast.title')}
          </Text>
          {change ? (
            <Badge
              label={t(change > 0 ? 'forecast.increase' : 'forecast.decrease', {
                percent: formatPercent(Math.abs(change)),
              })}
              tone={change > 0 ? 'success' : 'danger'}
              icon={change > 0 ? TrendingUp : TrendingDown}
            />
          ) : null}
        </Row>
        <Row gap="none" justify="space-between">
          <Row align="baseline" gap="xs" testID="forecast-amount">
            <Text variant="amount" allowFontScaling={false} style={{ fontSize }}>
              {amount}
            </Text>
            <Text variant="caption" weight="bold" color="textMuted">
              {t('forecast.currency')}
            </Text>
          </Row>
          <IconButton
            icon={isChartShown ? ChevronUp : ChevronDown}
            color="textMuted"
            label={t(isChartShown ? 'forecast.hideChart' : 'forecast.showChart')}
            onPress={() => setIsChartShown(!isChartShown)}
            style={styles.toggle}
          />
        </Row>
        <Text variant="caption" color="textMuted">
          {t('forecast.breakdown', {
            won: formatPesos(forecast.wonCOP),
            open: formatPesos(forecast.openCOP),
          })}
        </Text>
      </Column>
      {isChartShown && firstPoint && (
        <Column gap="xs">
          <TrendChart
            values={values}
            label={t('forecast.chart', {
              first: formatPesos(firstPoint.forecastCOP),
              last: amount,
            })}
          />
          <Row justify="space-between" aria-hidden>
            <Text variant="caption" color="textMuted">
              {formatDate(firstPoint.day, timeZone, firstPoint.day)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('forecast.today')}
            </Text>
          </Row>
        </Column>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md },
  toggle: { marginRight: -spacing.md },
});
