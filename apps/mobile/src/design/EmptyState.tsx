import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { IconTile } from './Icon';
import { OrbitIllustration, type OrbitIllustrationProps } from './OrbitIllustration';
import { Column } from './Stack';
import { Text } from './Text';
import { spacing } from './tokens';

export interface EmptyStateProps extends OrbitIllustrationProps {
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Draws only the icon tile, for sheets and sections. */
  isCompact?: boolean;
}

export function EmptyState({
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
  ...illustration
}: EmptyStateProps) {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      {isCompact ? (
        <IconTile icon={illustration.icon} tone={illustration.tone} size={56} />
      ) : (
        <OrbitIllustration {...illustration} />
      )}
      <Column gap="sm" style={styles.text}>
        <Text variant={isCompact ? 'rowTitle' : 'heading'} role="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="message" color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </Column>
  );
}

interface NoResultsProps {
  query?: string;
  onClear?: () => void;
}

export function NoResults({ query, onClear }: NoResultsProps) {
  const { t } = useTranslation('design');
  return (
    <EmptyState
      isCompact
      icon={SearchX}
      tone="neutral"
      title={t('noResults.title')}
      message={query ? t('noResults.forQuery', { query }) : t('noResults.forFilters')}
      secondaryAction={
        onClear && { label: t(query ? 'clearSearch' : 'noResults.clearFilters'), onPress: onClear }
      }
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.xl },
  text: { maxWidth: 320 },
  action: { paddingHorizontal: spacing.xl },
});
