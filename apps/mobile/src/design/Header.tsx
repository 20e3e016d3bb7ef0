import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { SCREEN_MARGIN, spacing } from './tokens';

interface LargeHeaderProps {
  title: string;
  /** Usually raised icon buttons. */
  actions?: ReactNode;
}

/** The header of a tab. */
export function LargeHeader({ title, actions }: LargeHeaderProps) {
  return (
    <Row style={styles.large}>
      <Text variant="title" role="heading" numberOfLines={1} style={styles.largeTitle}>
        {title}
      </Text>
      {actions}
    </Row>
  );
}

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Replaces the default, `navigation.goBack`. Null hides the back button. */
  onBack?: (() => void) | null;
  /** Replaces the title. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ title, subtitle, actions, onBack, children }: StackHeaderProps) {
  const { t } = useTranslation('design');
  const navigation = useContext(NavigationContext);
  return (
    <Row gap="none" style={[styles.stack, onBack === null && styles.withoutBack]}>
      {onBack !== null && (
        <IconButton
          icon={ChevronLeft}
          label={t('back')}
          onPress={onBack ?? (() => navigation?.goBack())}
        />
      )}
      <Column fill gap="none">
        {children}
        {title ? (
          <Text variant="rowTitle" weight="bold" role="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  large: { minHeight: 60, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
  largeTitle: { flex: 1 },
  stack: { minHeight: 56, paddingVertical: spacing.xs, paddingRight: spacing.sm },
  withoutBack: { paddingLeft: SCREEN_MARGIN },
});
