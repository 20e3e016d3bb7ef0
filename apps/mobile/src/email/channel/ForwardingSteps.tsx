import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTint, Panel, radius, Row, spacing, Text, useTheme } from '@/design';

import type { ProviderId } from './providers';

const STEP_KEYS = {
  gmail: ['gmail.open', 'gmail.add', 'gmail.confirm', 'gmail.enable', 'test'],
  microsoft: ['microsoft.open', 'microsoft.add', 'test'],
  other: ['other.open', 'other.add', 'test'],
} as const;

interface ForwardingStepsProps {
  providerId: ProviderId;
  address: string;
}

export function ForwardingSteps({ providerId, address }: ForwardingStepsProps) {
  const { t } = useTranslation('email');
  const { colors } = useTheme();
  const hasOwnSteps = providerId === 'gmail' || providerId === 'microsoft';
  return (
    <Panel style={styles.panel}>
      {STEP_KEYS[hasOwnSteps ? providerId : 'other'].map((key, index) => (
        <Row key={key} gap="md" align="flex-start">
          <View style={[styles.number, { backgroundColor: getTint(colors.accent) }]}>
            <Text variant="caption" weight="extraBold" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.step}>{t(`channel.steps.${key}`, { address })}</Text>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  number: {
    minWidth: 24,
    minHeight: 24,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  step: { flex: 1, paddingTop: 2 },
});
