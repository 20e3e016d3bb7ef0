import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { radius, spacing, toneColorNames, type Tone } from './tokens';

interface PanelProps extends ViewProps {
  /** Colours the border. */
  tone?: Tone;
}

/** A bordered, padded surface. */
export function Panel({ tone, style, ...props }: PanelProps) {
  const { colors } = useTheme();
  const borderColor = colors[tone ? toneColorNames[tone] : 'border'];
  return (
    <View
      {...props}
      style={[styles.panel, { backgroundColor: colors.surface, borderColor }, style]}
    />
  );
}

/** A panel of rows with a divider between each pair of children. */
export function ListPanel({ children, style, ...props }: PanelProps) {
  return (
    <Panel {...props} style={[styles.listPanel, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider style={styles.rowDivider} />}
          {child}
        </Fragment>
      ))}
    </Panel>
  );
}

interface DividerProps {
  style?: StyleProp<ViewStyle>;
}

export function Divider({ style }: DividerProps) {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }, style]} />;
}

interface SectionLabelProps {
  children: ReactNode;
  action?: { label: string; onPress: () => void };
}

export function SectionLabel({ children, action }: SectionLabelProps) {
  return (
    <Row justify="space-between" style={styles.sectionLabel}>
      <Text variant="label" color="textMuted" role="heading" style={styles.sectionText}>
        {children}
      </Text>
      {action && <Button variant="link" {...action} style={styles.sectionAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: radius.panel, padding: spacing.lg, gap: spacing.sm },
  listPanel: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { height: 1 },
  rowDivider: { marginHorizontal: spacing.md },
  sectionLabel: { marginTop: spacing.xs },
  sectionText: { flexShrink: 1 },
  sectionAction: { marginVertical: -spacing.md },
});
