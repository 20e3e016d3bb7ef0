import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { TrainingList, useFaqs } from '@/assistant';
import { EmptyState, IconButton, ListRow, Screen, StackHeader } from '@/design';
import type { ScreenProps } from '@/navigation';

export function FaqsScreen({ navigation }: ScreenProps<'Faqs'>) {
  const { t } = useTranslation('assistant');
  const faqs = useFaqs();
  const addAction = { label: t('faqs.add'), onPress: () => navigation.navigate('FaqForm') };

  return (
    <Screen
      header={
        <StackHeader title={t('faqs.title')} actions={<IconButton icon={Plus} {...addAction} />} />
      }
    >
      <TrainingList
        list={faqs}
        renderRow={faq => (
          <ListRow
            title={faq.question}
            subtitle={faq.answer}
            onPress={() => navigation.navigate('FaqForm', { faq })}
          />
        )}
        empty={
          <EmptyState
            icon={CircleQuestionMark}
            title={t('faqs.emptyTitle')}
            message={t('faqs.emptyMessage')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
