import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ChannelRules } from '@/api/generated';
import {
  FileCard,
  getChannelProblem,
  getFileInfo,
  getMediaKind,
  LocalThumbnail,
  useReportFileError,
} from '@/attachments';
import { Button, Column, IconButton, Sheet, Text, TextField } from '@/design';
import type { LocalFile } from '@/native';

import { splitFileMessages, type MessageContent } from './fileMessages';
import { getExcessLength } from './textLimits';

interface SendFilesSheetProps {
  files: LocalFile[];
  /** Null for a note, and until the channel's rules have loaded. */
  rules: ChannelRules | null;
  channelName: string;
  isNote: boolean;
  onSend: (content: MessageContent) => Promise<void>;
  onChangeFiles: (files: LocalFile[]) => void;
}

/** Shows the picked files and what the channel would refuse. It closes when `files` is emptied. */
export function SendFilesSheet({
  files,
  rules,
  channelName,
  isNote,
  onSend,
  onChangeFiles,
}: SendFilesSheetProps) {
  const { t } = useTranslation('chat');
  const reportError = useReportFileError();
  const [caption, setCaption] = useState('');
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const problems = files.map(file => rules && getChannelProblem(file, rules, channelName));
  const excess = getExcessLength(caption, rules);
  const onlyImage =
    files.length === 1 ? files.find(file => getMediaKind(file.mimeType) === 'image') : undefined;
  const send = useMutation({
    async mutationFn() {
      for (const [index, content] of splitFileMessages(files, caption.trim(), rules).entries()) {
        await onSend(content);
        // A later failure leaves only the unsent files in the sheet.
        onChangeFiles(files.slice(index + 1));
      }
    },
    onError: reportError,
  });

  return (
    <Sheet
      isOpen
      title={t('files.title', { count: files.length })}
      message={isNote ? t('composer.noteHint') : undefined}
      onClose={() => onChangeFiles([])}
    >
      {/* The thumbnail would push the caption under the keyboard. */}
      {onlyImage && !isKeyboardVisible && <LocalThumbnail file={onlyImage} />}
      {files.map((file, index) => (
        <Column key={file.uri} gap="xs">
          <FileCard
            file={getFileInfo(file)}
            trailing={
              <IconButton
                icon={X}
                color="textMuted"
                label={t('files.remove', { name: file.name })}
                onPress={() => onChangeFiles(files.filter(other => other !== file))}
              />
            }
          />
          {problems[index] ? (
            <Text variant="caption" color="danger" role="alert">
              {problems[index]}
            </Text>
          ) : null}
        </Column>
      ))}
      <TextField
        isLabelHidden
        label={t('files.caption')}
        placeholder={t('files.caption')}
        value={caption}
        onChangeText={setCaption}
        error={
          excess > 0 ? t('composer.tooLong', { channel: channelName, count: excess }) : undefined
        }
      />
      <Button
        icon={SendHorizontal}
        label={t(isNote ? 'composer.saveNote' : 'composer.send')}
        disabled={problems.some(Boolean) || excess > 0}
        isBusy={send.isPending}
        onPress={() => send.mutate()}
      />
    </Sheet>
  );
}
