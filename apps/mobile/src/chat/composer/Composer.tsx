import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Conversation } from '@/api/generated';
import { usePickFiles } from '@/attachments';
import { getChannelName, getWindowMinutesLeft } from '@/conversations';
import { spacing, Text, useDiscardPrompt, useTheme } from '@/design';
import { useNow } from '@/format';
import type { LocalFile } from '@/native';
import { useOutbox } from '@/outbox';
import { sendTyping } from '@/realtime';
import { useChannel } from '@/state';
import { TemplatePickerSheet } from '@/templates';

import { useQuickReplies } from '../quickReplies/queries';
import { QuickReplySuggestions } from '../quickReplies/QuickReplySuggestions';
import { findShortcutQuery, insertQuickReply } from '../quickReplies/shortcuts';
import { useVoiceRecorder } from '../voice/useVoiceRecorder';
import { resampleWaveform } from '../voice/waveform';
import { AttachMenu } from './AttachMenu';
import { ComposerRow } from './ComposerRow';
import { DraftBars } from './DraftBars';
import { takeDraftQuote, takeDraftText, updateDraft, useDraft } from './drafts';
import type { MessageContent } from './fileMessages';
import { MessageInput } from './MessageInput';
import { ClosedWindow, WindowCountdown } from './ReplyWindow';
import { SendFilesSheet } from './SendFilesSheet';
import { getExcessLength } from './textLimits';

const STORED_WAVEFORM_LENGTH = 48;

export function Composer({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const outbox = useOutbox();
  const pickFiles = usePickFiles();
  const inputRef = useRef<TextInput>(null);
  const [openSheet, setOpenSheet] = useState<'attach' | 'template' | null>(null);
  const [pickedFiles, setPickedFiles] = useState<LocalFile[]>([]);
  const [isBrowsingReplies, setIsBrowsingReplies] = useState(false);

  const { id: conversationId, channelId, channelKind } = conversation;
  const draft = useDraft(conversationId);
  const { text, isNote, quote } = draft;
  const channelName = getChannelName(channelKind);
  const channelRules = useChannel(channelId)?.rules ?? null;
  const rules = isNote ? null : channelRules;
  const minutesLeft = getWindowMinutesLeft(conversation, useNow());
  const excess = getExcessLength(text, rules);
  const shortcutQuery = findShortcutQuery(text) ?? (isBrowsingReplies ? '' : null);

  function sendContent(content: MessageContent): Promise<void> {
    return outbox.enqueue({
      ...content,
      conversationId,
      isNote,
      quote: takeDraftQuote(conversationId),
    });
  }

  const recorder = useVoiceRecorder(({ recording: { durationMs, ...file }, levels }) => {
    const voice = {
      durationSec: Math.round(durationMs / 1000),
      waveform: resampleWaveform(levels, STORED_WAVEFORM_LENGTH),
    };
    return sendContent({ body: '', files: [{ file, voice }] });
  });
  // Loads the replies before the first "/", so that they are there offline.
  useQuickReplies();
  useDiscardPrompt(recorder.status !== 'idle');

  useEffect(() => {
    if (quote || isNote) {
      inputRef.current?.focus();
    }
  }, [quote, isNote]);

  function changeText(newText: string) {
    updateDraft(conversationId, { text: newText });
    setIsBrowsingReplies(false);
    if (!isNote) {
      sendTyping(conversationId);
    }
  }

  function sendText() {
    const body = takeDraftText(conversationId);
    if (body !== '') {
      void sendContent({ body, files: [] });
    }
  }

  function insertReply(replyText: string) {
    changeText(insertQuickReply(text, replyText));
    inputRef.current?.focus();
  }

  const closeSheet = () => setOpenSheet(null);
  const startNote = () => updateDraft(conversationId, { isNote: true });
  const chooseTemplate = channelRules?.supportsTemplates
    ? () => setOpenSheet('template')
    : undefined;
  const isWindowClosed = minutesLeft === 0 && !isNote && recorder.status === 'idle';
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom + spacing.sm,
  };

  return (
    <View style={[styles.composer, surface]}>
      {isWindowClosed ? (
        <ClosedWindow
          conversation={conversation}
          draftText={text}
          onChooseTemplate={chooseTemplate}
          onStartNote={startNote}
        />
      ) : (
        <>
          {shortcutQuery !== null && (
            <QuickReplySuggestions
              query={shortcutQuery}
              contactName={conversation.contactName}
              onSelect={insertReply}
            />
          )}
          {!isNote && minutesLeft ? <WindowCountdown minutesLeft={minutesLeft} /> : null}
          <DraftBars conversationId={conversationId} draft={draft} />
          {excess > 0 && (
            <Text variant="caption" color="danger" align="center" role="alert">
              {t('composer.tooLong', { channel: channelName, count: excess })}
            </Text>
          )}
          <ComposerRow
            draft={draft}
            recorder={recorder}
            isTooLong={excess > 0}
            onAttach={() => setOpenSheet('attach')}
            onSendText={sendText}
            input={
              <MessageInput
                ref={inputRef}
                text={text}
                isNote={isNote}
                onChangeText={changeText}
                onToggleQuickReplies={() => setIsBrowsingReplies(!isBrowsingReplies)}
              />
            }
          />
        </>
      )}
      <AttachMenu
        isOpen={openSheet === 'attach'}
        onClose={closeSheet}
        onPickFiles={kind => void pickFiles({ kind, multiple: true }).then(setPickedFiles)}
        onChooseTemplate={isNote ? undefined : chooseTemplate}
        onStartNote={isNote ? undefined : startNote}
      />
      {pickedFiles.length > 0 && (
        <SendFilesSheet
          files={pickedFiles}
          rules={rules}
          channelName={channelName}
          isNote={isNote}
          onSend={sendContent}
          onChangeFiles={setPickedFiles}
        />
      )}
      <TemplatePickerSheet
        isOpen={openSheet === 'template'}
        onClose={closeSheet}
        conversation={conversation}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: 6, paddingHorizontal: spacing.md, paddingTop: spacing.sm, borderTopWidth: 1 },
});
