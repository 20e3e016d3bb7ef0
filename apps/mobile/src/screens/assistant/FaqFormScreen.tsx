import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { faqSchema, useApproveSuggestion, useDeleteFaq, useSaveFaq } from '@/assistant';
import { FormTextField } from '@/design';
import { EditorScreen } from '@/forms';
import type { ScreenProps } from '@/navigation';

/** Adds or edits a FAQ, or approves a suggested one with changes. */
export function FaqFormScreen({ route }: ScreenProps<'FaqForm'>) {
  const { t } = useTranslation('assistant');
  const suggestion = route.params?.isSuggestion ? route.params.faq : undefined;
  const faq = suggestion ? undefined : route.params?.faq;
  const { question = '', answer = '' } = route.params?.faq ?? {};
  const saveFaq = useSaveFaq(faq?.id);
  const deleteFaq = useDeleteFaq();
  const approveSuggestion = useApproveSuggestion();
  const form = useForm({ resolver: zodResolver(faqSchema), defaultValues: { question, answer } });

  return (
    <EditorScreen
      form={form}
      namespace="assistant"
      title={t(route.params ? 'faqs.editTitle' : 'faqs.newTitle')}
      submitLabel={suggestion && t('suggestion.approve')}
      onSave={values =>
        suggestion
          ? approveSuggestion.mutateAsync({ id: suggestion.id, ...values })
          : saveFaq.mutateAsync(values)
      }
      deletion={
        faq && {
          label: t('faqs.delete'),
          question: t('faqs.deleteQuestion'),
          message: t('faqs.deleteMessage'),
          run: () => deleteFaq.mutateAsync(faq.id),
        }
      }
    >
      <FormTextField
        control={form.control}
        name="question"
        label={t('faqs.question')}
        placeholder={t('faqs.questionPlaceholder')}
        multiline
      />
      <FormTextField
        control={form.control}
        name="answer"
        label={t('faqs.answer')}
        hint={t('faqs.answerHint')}
        multiline
      />
    </EditorScreen>
  );
}
