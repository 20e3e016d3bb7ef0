import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Icon, IconButton, Panel, Row, Text } from '@/design';
import { useErrorToast } from '@/forms';
import { useAppNavigation } from '@/navigation';
import { useApproveSuggestion, useDismissSuggestion, useSuggestions } from './queries';

/** The next answer that the team gave after a handoff, offered as a FAQ. */
export function SuggestionPanel({ totalCount }: { totalCount: number }) {
  const { t } = useTranslation('assistant');
  const navigation = useAppNavigation();
  const showError = useErrorToast('assistant');
  const approveSuggestion = useApproveSuggestion();
  const dismissSuggestion = useDismissSuggestion();
  const suggestion = useSuggestions().data?.items[0];
  if (!suggestion) {
    return null;
  }

  return (
    <Panel tone="assistant">
      <Column gap="sm">
        <Row>
          <Icon icon={Sparkles} size={14} color="assistantAccent" />
          <Text variant="label" color="assistantAccent" role="heading" style={styles.fill}>
            {t('suggestion.title', { total: Math.max(totalCount, 1) })}
          </Text>
        </Row>
        <Column gap="none">
          <Text weight="bold">{suggestion.question}</Text>
          <Text color="textMuted">{suggestion.answer}</Text>
        </Column>
        <Row>
          <Button
            size="small"
            label={t('suggestion.approve')}
            isBusy={approveSuggestion.isPending}
            requiresNetwork
            onPress={() => approveSuggestion.mutate(suggestion, { onError: showError })}
            style={styles.fill}
          />
          <Button
            size="small"
            variant="secondary"
            label={t('suggestion.edit')}
            onPress={() => navigation.navigate('FaqForm', { faq: suggestion, isSuggestion: true })}
            style={styles.fill}
          />
          <IconButton
            icon={X}
            variant="raised"
            label={t('suggestion.dismiss')}
            isBusy={dismissSuggestion.isPending}
            onPress={() => dismissSuggestion.mutate(suggestion.id, { onError: showError })}
          />
        </Row>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
