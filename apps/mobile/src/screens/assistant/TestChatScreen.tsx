import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Fragment, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getErrorMessage } from '@/api/errors';
import { zTestChatInput } from '@/api/generated/zod.gen';
import { AssistantBubble, CustomerBubble, useTestChat } from '@/assistant';
import {
  Banner,
  Chip,
  ChipRow,
  IconButton,
  InlineError,
  Row,
  Screen,
  SCREEN_MARGIN,
  spacing,
  StackHeader,
  Text,
  TextField,
  useKeyboardHeight,
} from '@/design';

const EXAMPLES = ['hours', 'address', 'appointment'] as const;
const MAX_TEXT_LENGTH = zTestChatInput.shape.text.maxLength ?? undefined;

export function TestChatScreen() {
  const { t } = useTranslation('assistant');
  const { turns, pendingText, isReplying, error, sendText, restartChat } = useTestChat();
  const [text, setText] = useState('');
  const scrollRef = useRef<ScrollView>(null);
  // The footer rises over the list with the keyboard, so the list makes room for both.
  const keyboardHeight = useKeyboardHeight();
  const isEmpty = turns.length === 0 && pendingText === undefined;
  const canSend = text.trim() !== '' && !isReplying;

  function submitText() {
    if (canSend) {
      sendText(text.trim());
      setText('');
    }
  }

  const composer = (
    <Row>
      <TextField
        label={t('test.input')}
        isLabelHidden
        placeholder={t('test.input')}
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        onChangeText={setText}
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={submitText}
        containerStyle={styles.input}
      />
      <IconButton
        icon={SendHorizontal}
        variant="accent"
        label={t('test.send')}
        disabled={!canSend}
        onPress={submitText}
      />
    </Row>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('test.open')}
          actions={
            !isEmpty && (
              <IconButton icon={RotateCcw} label={t('test.restart')} onPress={restartChat} />
            )
          }
        />
      }
      footer={composer}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
        contentContainerStyle={[styles.content, { paddingBottom: SCREEN_MARGIN + keyboardHeight }]}
      >
        <Banner tone="assistant" icon={Sparkles} message={t('test.explanation')} />
        {isEmpty && (
          <ChipRow wrap>
            {EXAMPLES.map(example => t(`test.examples.${example}`)).map(label => (
              <Chip key={label} label={label} onPress={() => sendText(label)} />
            ))}
          </ChipRow>
        )}
        {turns.map((turn, index) => (
          <Fragment key={index}>
            <CustomerBubble text={turn.text} />
            <AssistantBubble reply={turn.reply} />
          </Fragment>
        ))}
        {pendingText !== undefined && (
          <>
            <CustomerBubble text={pendingText} />
            {error ? (
              <InlineError message={getErrorMessage(error)} onRetry={() => sendText(pendingText)} />
            ) : (
              <Text variant="caption" color="assistantAccent">
                {t('test.typing')}
              </Text>
            )}
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN, paddingTop: spacing.xs, gap: spacing.md },
  input: { flex: 1 },
});
