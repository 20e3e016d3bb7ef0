import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '@/api/errors';
import type { Bot } from '@/api/generated';
import {
  Banner,
  ChannelIcon,
  ListPanel,
  ListRow,
  Row,
  spacing,
  Switch,
  Text,
  useToast,
} from '@/design';
import { useSetBotActive } from './queries';

export function BotPanel({ bot, onEdit }: { bot: Bot; onEdit: () => void }) {
  const { t } = useTranslation('bots');
  const showToast = useToast();
  const { mutate, isPending, variables } = useSetBotActive(bot.id);
  const hasInvalidStep = bot.steps.some(step => !step.isValid);
  const trigger = t(`triggers.${bot.trigger}.summary`, { keywords: bot.keywords.join(', ') });

  return (
    <ListPanel>
      <ListRow
        icon={Workflow}
        title={bot.name}
        subtitle={`${t('stepCount', { count: bot.steps.length })} · ${trigger}`}
        onPress={onEdit}
      />
      {hasInvalidStep && (
        <Banner
          tone="warning"
          message={t('invalidStep')}
          action={{ label: t('fix'), onPress: onEdit }}
          style={styles.banner}
        />
      )}
      <Row style={styles.footer}>
        <Row fill gap="xs">
          {bot.channelKinds.map(kind => (
            <ChannelIcon key={kind} kind={kind} size={22} />
          ))}
        </Row>
        <Text color="textMuted">{t(bot.active ? 'active' : 'inactive')}</Text>
        <Switch
          label={t('activate', { name: bot.name })}
          value={isPending ? variables : bot.active}
          disabled={isPending || hasInvalidStep}
          onValueChange={active =>
            mutate(active, {
              onError: error =>
                showToast({ message: getErrorMessage(error, 'bots'), tone: 'danger' }),
            })
          }
        />
      </Row>
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  banner: { margin: spacing.md },
  footer: { paddingHorizontal: spacing.md },
});
