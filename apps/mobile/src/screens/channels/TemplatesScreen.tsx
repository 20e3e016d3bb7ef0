import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconButton,
  PanelSkeleton,
  QueryView,
  Screen,
  ScrollContent,
  StackHeader,
  useToast,
} from '@/design';
import { useErrorToast } from '@/forms';
import type { ScreenProps } from '@/navigation';
import { useChannels } from '@/state';
import { TemplateCard, TemplateDetailSheet, useSyncTemplates, useTemplates } from '@/templates';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>) {
  const { t } = useTranslation('templates');
  const showToast = useToast();
  const showError = useErrorToast('templates');
  const query = useTemplates();
  const sync = useSyncTemplates();
  const whatsapp = useChannels().data?.find(({ kind }) => kind === 'whatsapp');
  const [selectedId, setSelectedId] = useState<string>();

  async function syncTemplates() {
    try {
      await sync.mutateAsync();
      showToast({ message: t('synced'), tone: 'success' });
    } catch (error) {
      showError(error);
    }
  }

  if (whatsapp && whatsapp.status !== 'connected') {
    return (
      <Screen header={<StackHeader title={t('title')} />}>
        <EmptyState
          icon={LayoutTemplate}
          satellites={['whatsapp']}
          title={t('notConnected.title')}
          message={t('notConnected.message')}
          action={{
            label: t('notConnected.action'),
            onPress: () => navigation.navigate('ChannelDetail', { kind: 'whatsapp' }),
          }}
        />
      </Screen>
    );
  }

  const syncButton = (
    <IconButton
      icon={RefreshCw}
      label={t('sync')}
      disabled={sync.isPending}
      onPress={() => void syncTemplates()}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('title')} actions={syncButton} />}
      footer={
        <Button
          label={t('create')}
          icon={Plus}
          onPress={() => navigation.navigate('TemplateForm')}
        />
      }
    >
      <QueryView
        query={query}
        skeleton={<PanelSkeleton heights={[120, 120, 120, 120]} />}
        isEmpty={templates => templates.length === 0}
        empty={
          <EmptyState icon={LayoutTemplate} title={t('empty.title')} message={t('empty.message')} />
        }
      >
        {templates => (
          <ScrollContent onRefresh={syncTemplates}>
            {templates.map(template => (
              <TemplateCard
                key={template.id}
                template={template}
                showsStatus
                onPress={() => setSelectedId(template.id)}
              />
            ))}
          </ScrollContent>
        )}
      </QueryView>
      <TemplateDetailSheet
        template={query.data?.find(({ id }) => id === selectedId)}
        onClose={() => setSelectedId(undefined)}
      />
    </Screen>
  );
}
