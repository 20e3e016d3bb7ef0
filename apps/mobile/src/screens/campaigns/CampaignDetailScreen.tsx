import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/errors';
import type { Campaign } from '@/api/generated';
import { AudiencePanel } from '@/campaigns/AudiencePanel';
import { CampaignHeading } from '@/campaigns/CampaignCard';
import { CampaignNotice } from '@/campaigns/CampaignNotice';
import { isEditable } from '@/campaigns/labels';
import { MessagePreview } from '@/campaigns/MessagePreview';
import { useCampaign } from '@/campaigns/queries';
import { CampaignResults } from '@/campaigns/results/CampaignResults';
import { TrialSheet } from '@/campaigns/TrialSheet';
import { useCampaignCommands } from '@/campaigns/useCampaignCommands';
import {
  ActionSheet,
  Button,
  IconButton,
  NotFoundScreen,
  PanelSkeleton,
  QueryPlaceholder,
  QueryView,
  Screen,
  ScrollContent,
  SectionLabel,
  StackHeader,
  type ButtonProps,
} from '@/design';
import type { ScreenProps } from '@/navigation';

export function CampaignDetailScreen({ route }: ScreenProps<'CampaignDetail'>) {
  const { t } = useTranslation('campaigns');
  const query = useCampaign(route.params.campaignId);
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <NotFoundScreen
        icon={Megaphone}
        title={t('detail.goneTitle')}
        message={t('detail.goneMessage')}
      />
    );
  }
  if (query.data) {
    return <CampaignDetail campaign={query.data} query={query} />;
  }
  return (
    <Screen header={<StackHeader title={t('detail.title')} />}>
      <QueryPlaceholder query={query} skeleton={<PanelSkeleton heights={[48, 280, 112, 72]} />} />
    </Screen>
  );
}

interface CampaignDetailProps {
  campaign: Campaign;
  query: ReturnType<typeof useCampaign>;
}

function CampaignDetail({ campaign, query }: CampaignDetailProps) {
  const { t } = useTranslation('campaigns');
  const [openSheet, setOpenSheet] = useState<'menu' | 'trial'>();
  const commands = useCampaignCommands(campaign);
  const { status } = campaign;
  const closeSheet = () => setOpenSheet(undefined);

  const duplicateAction = {
    icon: Copy,
    label: t('actions.duplicate'),
    onPress: commands.duplicate,
  };
  const mainActions: Partial<Record<Campaign['status'], ButtonProps>> = {
    draft: {
      icon: Pencil,
      label: t('actions.editDraft'),
      variant: 'primary',
      onPress: commands.edit,
    },
    scheduled: { icon: Pencil, label: t('editor.editTitle'), onPress: commands.edit },
    sending: { icon: Pause, label: t('actions.pause'), onPress: commands.pause },
    paused: {
      icon: Play,
      label: t('actions.resume'),
      variant: 'primary',
      onPress: commands.resume,
    },
  };
  const menuButton = (
    <IconButton
      icon={EllipsisVertical}
      label={t('detail.menu')}
      onPress={() => setOpenSheet('menu')}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('detail.title')} actions={menuButton} />}
      footer={
        <Button
          requiresNetwork
          variant="secondary"
          isBusy={commands.isPending}
          {...(mainActions[status] ?? duplicateAction)}
        />
      }
    >
      <QueryView query={query}>
        {() => (
          <ScrollContent onRefresh={query.refetch}>
            <CampaignHeading isLarge campaign={campaign} />
            <CampaignNotice campaign={campaign} />
            {isEditable(campaign) ? (
              <AudiencePanel filter={campaign} />
            ) : (
              <CampaignResults campaign={campaign} />
            )}
            <SectionLabel>{t('editor.message')}</SectionLabel>
            <MessagePreview
              text={campaign.template}
              subject={campaign.channelKind === 'email' ? campaign.subject : undefined}
              attachment={campaign.attachment}
            />
          </ScrollContent>
        )}
      </QueryView>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          duplicateAction,
          isEditable(campaign) && {
            icon: FlaskConical,
            label: t('trial.action'),
            onPress: () => setOpenSheet('trial'),
          },
          status === 'scheduled' && {
            icon: CalendarX,
            label: t('actions.unschedule'),
            onPress: commands.unschedule,
          },
          isEditable(campaign) && {
            icon: Trash,
            label: t('delete.action'),
            isDestructive: true,
            onPress: commands.delete,
          },
          (status === 'sending' || status === 'paused') && {
            icon: Ban,
            label: t('cancel.action'),
            isDestructive: true,
            onPress: commands.cancel,
          },
        ]}
      />
      {openSheet === 'trial' && <TrialSheet campaign={campaign} onClose={closeSheet} />}
    </Screen>
  );
}
