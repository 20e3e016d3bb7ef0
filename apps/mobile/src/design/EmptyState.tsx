import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { IconTile } from './Icon';
import { OrbitIllustration, type OrbitIllustrationProps } from './OrbitIllustration';
import { Column } from './Stack';
import { Text } from './Text';
import { spacing } from './tokens';

/** Below this height, divided by the text scale, the orbit would push the action off screen. */
const MIN_WINDOW_HEIGHT_FOR_ORBIT = 620;

export interface EmptyStateProps extends OrbitIllustrationProps {
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Draws only the icon tile and does not scroll, for sheets and sections. */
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
  const { height, fontScale } = useWindowDimensions();
  const hasOrbit = !isCompact && height / fontScale >= MIN_WINDOW_HEIGHT_FOR_ORBIT;
  const content = (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      {hasOrbit ? (
        <OrbitIllustration {...illustration} />
      ) : (
        <IconTile icon={illustration.icon} tone={illustration.tone} size={56} />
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
  if (isCompact) {
    return content;
  }
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scroller}
    >
      {content}
    </ScrollView>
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
  scroller: { flexGrow: 1 },
  container: { flexGrow: 1, padding: spacing.xl },
  text: { maxWidth: 320 },
  action: { paddingHorizontal: spacing.xl },
});
