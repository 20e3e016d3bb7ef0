import { zodResolver } from '@hookform/resolvers/zod';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Message } from '@/api/generated';
import { usePickFiles, useReportFileError } from '@/attachments';
import {
  Button,
  FormScreen,
  FormTextField,
  IconButton,
  Panel,
  Row,
  spacing,
  StackHeader,
  Text,
  useDiscardPrompt,
  useToast,
} from '@/design';
import { useOutbox } from '@/outbox';
import { useIsOnline } from '@/state';

import { useSenderName } from '../thread/useSenderName';
import { ComposeFiles } from './ComposeFiles';
import {
  createComposeSchema,
  getAddresseeName,
  getInitialValues,
  toOutboxInput,
  type ComposeSource,
} from './composeSchema';
import { QuickReplyButton } from './QuickReplyButton';
import { RecipientField } from './RecipientField';

interface ComposeFormProps {
  source: ComposeSource;
  ownAddress: string;
  maxFileCount: number;
  onQueued: () => void;
}

export function ComposeForm({ source, ownAddress, maxFileCount, onQueued }: ComposeFormProps) {
  const { t } = useTranslation('email');
  const outbox = useOutbox();
  const pickFiles = usePickFiles();
  const reportFileError = useReportFileError();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [defaultValues] = useState(() => getInitialValues(source, ownAddress));
  const [isCcShown, setIsCcShown] = useState(defaultValues.cc !== '');
  const form = useForm({
    resolver: zodResolver(createComposeSchema(source.mode, ownAddress, maxFileCount)),
    defaultValues,
  });
  const { control, formState } = form;
  const allowLeave = useDiscardPrompt(formState.isDirty);

  async function attachFiles() {
    const pickedFiles = await pickFiles({ multiple: true });
    form.setValue('files', [...form.getValues('files'), ...pickedFiles], { shouldDirty: true });
  }

  function appendText(text: string) {
    const body = `${form.getValues('body').trimEnd()}\n\n${text}`.trimStart();
    form.setValue('body', body, { shouldDirty: true });
  }

  const submit = form.handleSubmit(async values => {
    const input = toOutboxInput(source, values);
    try {
      await outbox.enqueue(input);
    } catch (error) {
      reportFileError(error);
      return;
    }
    // A reply shows its own state in the thread.
    if (input.conversationId === null) {
      showToast({ message: t(isOnline ? 'compose.sending' : 'compose.queued') });
    }
    allowLeave();
    onQueued();
  });

  return (
    <FormScreen
      header={
        <StackHeader
          title={t(`compose.title.${source.mode}`)}
          subtitle={t('compose.from', { address: ownAddress })}
        />
      }
      footer={
        <Row>
          <IconButton
            icon={Paperclip}
            variant="raised"
            label={t('compose.attach')}
            onPress={() => void attachFiles()}
          />
          <QuickReplyButton contactName={getAddresseeName(source)} onSelect={appendText} />
          <Button
            icon={SendHorizontal}
            label={t('compose.send')}
            isBusy={formState.isSubmitting}
            onPress={() => void submit()}
            style={styles.send}
          />
        </Row>
      }
    >
      <RecipientField
        control={control}
        name="to"
        autoFocus={defaultValues.to === ''}
        trailing={
          !isCcShown && (
            <Button
              variant="link"
              label={t('compose.cc')}
              accessibilityLabel={t('compose.addCc')}
              onPress={() => setIsCcShown(true)}
            />
          )
        }
      />
      {isCcShown && <RecipientField control={control} name="cc" autoFocus={!defaultValues.cc} />}
      <FormTextField
        control={control}
        name="subject"
        label={t('compose.subject')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('compose.body')}
        multiline
        autoFocus={defaultValues.to !== ''}
        style={styles.body}
      />
      <ComposeFiles control={control} />
      {source.mode !== 'new' && <ParentPreview parent={source.parent} />}
    </FormScreen>
  );
}

function ParentPreview({ parent }: { parent: Message }) {
  const { t } = useTranslation('email');
  const name = useSenderName(parent);
  return (
    <Panel style={styles.preview}>
      <Text variant="caption" weight="bold" color="textMuted">
        {t('compose.includedMessage', { name })}
      </Text>
      <Text color="textMuted" numberOfLines={6}>
        {parent.body.replace(/\n{2,}/g, '\n') || t('thread.noText')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  send: { flex: 1 },
  body: { minHeight: 170 },
  preview: { gap: spacing.xs },
});
