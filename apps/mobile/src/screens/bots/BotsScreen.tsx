import Plus from 'lucide-react-native/icons/plus';
import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import { BotPanel, useBots } from '@/bots';
import {
  EmptyState,
  IconButton,
  PanelSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  StackHeader,
} from '@/design';
import type { ScreenProps } from '@/navigation';

export function BotsScreen({ navigation }: ScreenProps<'Bots'>) {
  const { t } = useTranslation('bots');
  const query = useBots();
  const addAction = { label: t('add'), onPress: () => navigation.navigate('BotForm') };

  return (
    <Screen
      header={
        <StackHeader title={t('title')} actions={<IconButton icon={Plus} {...addAction} />} />
      }
    >
      <QueryView
        query={query}
        skeleton={<PanelSkeleton heights={[110, 110]} />}
        isEmpty={bots => bots.length === 0}
        empty={
          <EmptyState
            icon={Workflow}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={addAction}
          />
        }
      >
        {bots => (
          <ScrollContent onRefresh={query.refetch}>
            {bots.map(bot => (
              <BotPanel
                key={bot.id}
                bot={bot}
                onEdit={() => navigation.navigate('BotForm', { bot })}
              />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
