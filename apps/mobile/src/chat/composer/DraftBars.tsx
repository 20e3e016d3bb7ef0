import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, IconButton, Row, spacing, Text, useConfirm } from '@/design';

import { QuoteText } from '../messages/QuoteBlock';
import { updateDraft, type Draft } from './drafts';

interface DraftBarsProps {
  conversationId: string;
  draft: Draft;
}

/** Shows above the text field that the draft is a note, and which message it quotes. */
export function DraftBars({ conversationId, draft: { text, isNote, quote } }: DraftBarsProps) {
  const { t } = useTranslation('chat');
  const confirm = useConfirm();

  // A note's text is deleted with it, so that it cannot become a message to the customer.
  async function leaveNote() {
    const question = {
      title: t('composer.discardNote.title'),
      message: t('composer.discardNote.message'),
    };
    if (
      text.trim() === '' ||
      (await confirm({
        ...question,
        confirmLabel: t('composer.discardNote.confirm'),
        isDestructive: true,
      }))
    ) {
      updateDraft(conversationId, { isNote: false, text: '' });
    }
  }

  return (
    <>
      {isNote && (
        <Row style={styles.noteBar}>
          <Icon icon={Lock} size={14} color="warning" />
          <Text variant="caption" weight="bold" color="warning" style={styles.noteText}>
            {`${t('composer.note')} · ${t('composer.noteHint')}`}
          </Text>
          <IconButton
            icon={X}
            color="textMuted"
            label={t('composer.leaveNote')}
            onPress={() => void leaveNote()}
          />
        </Row>
      )}
      {quote && (
        <Row>
          <Column fill>
            <QuoteText title={quote.authorName} text={quote.text} lineCount={1} />
          </Column>
          <IconButton
            icon={X}
            color="textMuted"
            label={t('composer.removeQuote')}
            onPress={() => updateDraft(conversationId, { quote: null })}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  noteBar: { marginVertical: -spacing.sm, paddingLeft: spacing.lg },
  noteText: { flex: 1 },
});
