import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { QuickReply } from '@/api/generated';
import {
  Bubble,
  PLACEHOLDER_NAMES,
  useDeleteQuickReply,
  useFillQuickReply,
  useSaveQuickReply,
} from '@/chat';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  FormScreen,
  FormTextField,
  IconButton,
  SectionLabel,
  StackHeader,
  Text,
  useConfirm,
  useCursorInsertion,
  useDiscardPrompt,
  useToast,
} from '@/design';
import { applyApiError, FormError, useErrorToast } from '@/forms';
import { i18n } from '@/i18n';
import type { ScreenProps } from '@/navigation';

const quickReplySchema = z.object({
  shortcut: z
    .string()
    .trim()
    .min(1)
    .max(30)
    .regex(/^[^\s/]*$/, { error: () => i18n.t('chat:quickReplies.shortcutInvalid') }),
  body: z.string().trim().min(1).max(2000),
});

export function QuickReplyFormScreen({ route, navigation }: ScreenProps<'QuickReplyForm'>) {
  const { t } = useTranslation('chat');
  const quickReply = route.params?.quickReply;
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const saveReply = useSaveQuickReply(quickReply?.id);
  const deleteReply = useDeleteQuickReply();
  const fillReply = useFillQuickReply(t('quickReplies.previewContactName'));
  const form = useForm({
    resolver: zodResolver(quickReplySchema),
    defaultValues: { shortcut: quickReply?.shortcut ?? '', body: quickReply?.body ?? '' },
  });
  const { control, formState } = form;
  const body = useWatch({ control, name: 'body' });
  const { trackSelection, insertText } = useCursorInsertion(body, text =>
    form.setValue('body', text, { shouldDirty: true }),
  );
  const allowLeave = useDiscardPrompt(formState.isDirty);

  function leaveScreen() {
    allowLeave();
    navigation.goBack();
  }

  const submit = form.handleSubmit(async values => {
    try {
      await saveReply.mutateAsync(values);
      showToast({ message: t('quickReplies.saved'), tone: 'success' });
      leaveScreen();
    } catch (error) {
      applyApiError(form, error, 'chat');
    }
  });

  async function confirmDeletion({ id, shortcut }: QuickReply) {
    const question = {
      title: t('quickReplies.deleteTitle', { shortcut }),
      message: t('quickReplies.deleteMessage'),
    };
    if (
      await confirm({
        ...question,
        confirmLabel: t('quickReplies.deleteConfirm'),
        isDestructive: true,
      })
    ) {
      deleteReply.mutate(id, {
        onSuccess: leaveScreen,
        onError: showError,
      });
    }
  }

  const deleteButton = quickReply && (
    <IconButton
      icon={Trash}
      color="danger"
      label={t('quickReplies.delete')}
      isBusy={deleteReply.isPending}
      onPress={() => void confirmDeletion(quickReply)}
    />
  );

  return (
    <FormScreen
      header={
        <StackHeader
          title={t(quickReply ? 'quickReplies.edit' : 'quickReplies.create')}
          actions={deleteButton}
        />
      }
      footer={
        <Button
          requiresNetwork
          label={t('quickReplies.save')}
          isBusy={formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <FormTextField
        control={control}
        name="shortcut"
        label={t('quickReplies.shortcut')}
        prefix="/"
        placeholder={t('quickReplies.shortcutPlaceholder')}
        hint={t('quickReplies.shortcutHint')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <Column gap="xs">
        <FormTextField
          control={control}
          name="body"
          label={t('quickReplies.body')}
          multiline
          onSelectionChange={trackSelection}
        />
        <ChipRow wrap>
          {PLACEHOLDER_NAMES.map(name => (
            <Chip
              key={name}
              icon={Plus}
              label={t(`quickReplies.placeholders.${name}`)}
              onPress={() => insertText(`{{${name}}}`)}
            />
          ))}
        </ChipRow>
      </Column>
      {body.trim() !== '' && (
        <Column gap="sm">
          <SectionLabel>{t('quickReplies.preview')}</SectionLabel>
          <Bubble tone="outbound">
            <Text variant="message">{fillReply(body)}</Text>
          </Bubble>
        </Column>
      )}
      <FormError control={control} onRetry={() => void submit()} />
    </FormScreen>
  );
}
