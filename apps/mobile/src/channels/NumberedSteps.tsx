import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, Panel, radius, Row, spacing, Text, useTheme } from '@/design';

interface NumberedStepsProps {
  steps: readonly string[];
  /** Shown below the steps, such as a button for the first one. */
  children?: ReactNode;
}

export function NumberedSteps({ steps, children }: NumberedStepsProps) {
  const { colors } = useTheme();
  return (
    <Panel style={styles.panel}>
      {steps.map((step, index) => (
        <Row key={step} gap="md" align="flex-start">
          <View style={[styles.number, { backgroundColor: getTint(colors.accent) }]}>
            <Text variant="caption" weight="extraBold" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.step}>{step}</Text>
        </Row>
      ))}
      {children}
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
