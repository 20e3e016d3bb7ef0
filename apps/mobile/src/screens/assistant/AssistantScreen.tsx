import BookOpen from 'lucide-react-native/icons/book-open';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Languages from 'lucide-react-native/icons/languages';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smile from 'lucide-react-native/icons/smile';
import UserRound from 'lucide-react-native/icons/user-round';
import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AssistantConfig, AssistantSummary } from '@/api/generated';
import {
  ActivityPanel,
  getSchedule,
  SuggestionPanel,
  useAssistantOverview,
  useUpdateAssistantConfig,
} from '@/assistant';
import { useBots } from '@/bots';
import {
  Banner,
  Button,
  ListPanel,
  ListRow,
  PanelSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  SectionLabel,
  spacing,
  StackHeader,
  Switch,
  useToast,
} from '@/design';
import { useErrorToast } from '@/forms';
import { useAppNavigation, type ScreenProps } from '@/navigation';

export function AssistantScreen({ navigation }: ScreenProps<'Assistant'>) {
  const { t } = useTranslation('assistant');
  const query = useAssistantOverview();

  return (
    <Screen
      header={
        <StackHeader
          title={t('title')}
          actions={query.data && <EnabledSwitch isEnabled={query.data.config.enabled} />}
        />
      }
      footer={
        <Button
          icon={MessageCircle}
          label={t('test.open')}
          onPress={() => navigation.navigate('AssistantTest')}
        />
      }
    >
      <QueryView query={query} skeleton={<PanelSkeleton heights={[96, 140, 300]} />}>
        {({ config, summary }) => (
          <ScrollContent onRefresh={query.refetch}>
            {!config.enabled && <Banner tone="warning" message={t('disabled')} />}
            <ActivityPanel activity={summary.lastWeek} />
            <SuggestionPanel totalCount={summary.suggestionCount} />
            <SectionLabel>{t('training')}</SectionLabel>
            <TrainingMenu config={config} summary={summary} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function EnabledSwitch({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation('assistant');
  const showToast = useToast();
  const showError = useErrorToast();
  const { mutate, isPending, variables } = useUpdateAssistantConfig();

  function changeEnabled(enabled: boolean) {
    mutate(
      { enabled },
      {
        onSuccess: () => showToast({ message: t(enabled ? 'switchedOn' : 'switchedOff') }),
        onError: showError,
      },
    );
  }

  return (
    <View style={styles.switch}>
      <Switch
        label={t('switch')}
        value={isPending ? Boolean(variables.enabled) : isEnabled}
        disabled={isPending}
        onValueChange={changeEnabled}
      />
    </View>
  );
}

function TrainingMenu({ config, summary }: { config: AssistantConfig; summary: AssistantSummary }) {
  const { t } = useTranslation(['assistant', 'bots']);
  const navigation = useAppNavigation();
  const activeBotCount = useBots().data?.filter(bot => bot.active).length;
  const wordCount = config.knowledge.split(/\s+/).filter(Boolean).length;

  return (
    <ListPanel>
      <ListRow
        icon={BookOpen}
        title={t('knowledge.title')}
        subtitle={t('knowledge.count', { count: wordCount })}
        onPress={() => navigation.navigate('AssistantKnowledge', { config })}
      />
      <ListRow
        icon={CircleQuestionMark}
        title={t('faqs.title')}
        subtitle={t('faqs.count', { count: summary.faqCount })}
        onPress={() => navigation.navigate('Faqs')}
      />
      <ListRow
        icon={ShoppingBag}
        title={t('products.title')}
        subtitle={t('products.count', { count: summary.productCount })}
        onPress={() => navigation.navigate('Products')}
      />
      <ListRow
        icon={Smile}
        title={t('style.title')}
        subtitle={t('style.summary', {
          tone: t(`style.tones.${config.tone}`),
          addressForm: t(`style.addressForms.${config.addressForm}`).toLowerCase(),
          schedule: t(`style.schedules.${getSchedule(config)}`),
        })}
        onPress={() => navigation.navigate('AssistantStyle', { config })}
      />
      <ListRow
        icon={UserRound}
        title={t('handoff.title')}
        subtitle={t('handoff.count', { count: config.handoffKeywords.length })}
        onPress={() => navigation.navigate('AssistantHandoff', { config })}
      />
      <ListRow
        icon={Languages}
        title={t('vocabulary.title')}
        subtitle={t('vocabulary.count', { count: config.synonyms.length })}
        onPress={() => navigation.navigate('AssistantVocabulary', { config })}
      />
      <ListRow
        icon={Workflow}
        title={t('bots:title')}
        subtitle={
          activeBotCount === undefined ? null : t('bots:activeCount', { count: activeBotCount })
        }
        onPress={() => navigation.navigate('Bots')}
      />
    </ListPanel>
  );
}

const styles = StyleSheet.create({ switch: { paddingRight: spacing.xs } });
