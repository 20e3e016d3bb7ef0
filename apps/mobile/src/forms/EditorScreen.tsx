import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, StackHeader, Text, useConfirm, useDiscardPrompt } from '@/design';
import type { Namespace } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { applyApiError } from './applyApiError';
import { FormError } from './FormError';

interface EditorScreenProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Where the texts of the server's error codes are looked up first. */
  namespace: Namespace;
  title: string;
  explanation?: string;
  submitLabel?: string;
  onSave: (values: Output) => Promise<unknown>;
  deletion?: { label: string; question: string; message: string; run: () => Promise<unknown> };
  children: ReactNode;
}

/** A form that closes once it is saved or deleted, and asks before discarding changes. */
export function EditorScreen<Values extends FieldValues, Output>(
  props: EditorScreenProps<Values, Output>,
) {
  const { form, namespace, title, explanation, submitLabel, onSave, deletion, children } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const allowLeave = useDiscardPrompt(isDirty);

  async function closeAfterRequest(request: Promise<unknown>) {
    try {
      await request;
      allowLeave();
      navigation.goBack();
    } catch (error) {
      applyApiError(form, error, namespace);
    }
  }

  const submitForm = form.handleSubmit(values => closeAfterRequest(onSave(values)));
  const deleteItem = useMutation({
    mutationFn: (run: () => Promise<unknown>) => closeAfterRequest(run()),
  });

  async function confirmDeletion({ question, message, run }: NonNullable<typeof deletion>) {
    const options = { title: question, message, confirmLabel: t('delete'), isDestructive: true };
    if (await confirm(options)) {
      deleteItem.mutate(run);
    }
  }

  const footer = (
    <>
      <FormError reportsFieldErrors control={form.control} />
      <Button
        label={submitLabel ?? t('save')}
        isBusy={isSubmitting}
        requiresNetwork
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormScreen header={<StackHeader title={title} />} footer={footer}>
      {explanation ? <Text color="textMuted">{explanation}</Text> : null}
      {children}
      {deletion && (
        <Button
          variant="dangerLink"
          icon={Trash}
          label={deletion.label}
          isBusy={deleteItem.isPending}
          requiresNetwork
          onPress={() => confirmDeletion(deletion)}
        />
      )}
    </FormScreen>
  );
}
