import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Bot } from '@/api/generated';
import { getChannelName } from '@/conversations';
import { Banner, ChannelIcon, ListPanel, ListRow, Row, spacing, Switch, Text } from '@/design';
import { useErrorToast } from '@/forms';
import { useSetBotActive } from './queries';

export function BotPanel({ bot, onEdit }: { bot: Bot; onEdit: () => void }) {
  const { t } = useTranslation('bots');
  const showError = useErrorToast('bots');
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
            <ChannelIcon key={kind} kind={kind} size={22} label={getChannelName(kind)} />
          ))}
        </Row>
        <Text color="textMuted">{t(bot.active ? 'active' : 'inactive')}</Text>
        <Switch
          label={t('activate', { name: bot.name })}
          value={isPending ? variables : bot.active}
          disabled={isPending || hasInvalidStep}
          onValueChange={active =>
            mutate(active, {
              onError: showError,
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
