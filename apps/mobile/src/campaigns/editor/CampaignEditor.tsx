import { zodResolver } from '@hookform/resolvers/zod';
import { useIsMutating } from '@tanstack/react-query';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Campaign, Channel } from '@/api/generated';
import { getChannelName } from '@/conversations';
import {
  Button,
  ChannelIcon,
  FormScreen,
  FormTextField,
  Row,
  SectionLabel,
  SelectField,
  StackHeader,
  useDiscardPrompt,
} from '@/design';
import { applyApiError, FormError } from '@/forms';
import { useAppNavigation } from '@/navigation';
import { useCampaignAction, useSaveCampaign } from '../queries';
import { TrialSheet } from '../TrialSheet';
import { useConfirmLaunch } from '../useConfirmLaunch';
import { AudienceFields } from './AudienceFields';
import {
  buildCampaignRequest,
  campaignFormSchema,
  getCampaignValues,
  getNewCampaignValues,
} from './campaignForm';
import { ApprovedTemplateFields, FreeTextFields } from './ContentFields';
import { UPLOAD_MUTATION_KEY } from './FileField';
import { ScheduleFields } from './ScheduleFields';

type Intent = 'save' | 'launch' | 'trial';

interface CampaignEditorProps {
  campaign?: Campaign;
  /** The channels on offer. The first is a new campaign's default. */
  channels: [Channel, ...Channel[]];
}

export function CampaignEditor({ campaign, channels }: CampaignEditorProps) {
  const { t } = useTranslation(['campaigns', 'common']);
  const navigation = useAppNavigation();
  // A new campaign is saved before a trial or a launch, and is updated from then on.
  const [saved, setSaved] = useState(campaign);
  const [intent, setIntent] = useState<Intent>();
  const [isTrialOpen, setIsTrialOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(campaignFormSchema),
    defaultValues: campaign ? getCampaignValues(campaign) : getNewCampaignValues(channels[0]),
  });
  const { control, formState } = form;
  const channelId = useWatch({ control, name: 'channelId' });
  const channel = channels.find(({ id }) => id === channelId) ?? channels[0];
  const saveCampaign = useSaveCampaign(saved?.id);
  const campaignAction = useCampaignAction();
  const confirmLaunch = useConfirmLaunch();
  const allowLeave = useDiscardPrompt(formState.isDirty);
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;

  function selectChannel(selectedId: string) {
    form.setValue('channelId', selectedId, { shouldDirty: true });
    form.setValue('dailyLimit', undefined);
    form.clearErrors();
  }

  async function continueAfterSave(result: Campaign, nextIntent: Intent) {
    if (nextIntent === 'trial') {
      setIsTrialOpen(true);
      return;
    }
    if (nextIntent === 'launch') {
      if (!(await confirmLaunch(result))) {
        return;
      }
      await campaignAction.mutateAsync({ campaignId: result.id, action: 'launch' });
    }
    allowLeave();
    navigation.popTo('CampaignDetail', { campaignId: result.id });
  }

  function submitForm(nextIntent: Intent) {
    setIntent(nextIntent);
    void form
      .handleSubmit(async values => {
        try {
          const result = await saveCampaign.mutateAsync(buildCampaignRequest(values));
          setSaved(result);
          form.reset(values, { keepIsSubmitted: true });
          await continueAfterSave(result, nextIntent);
        } catch (error) {
          applyApiError(form, error, 'campaigns');
        }
      })()
      .finally(() => setIntent(undefined));
  }

  function getButtonProps(buttonIntent: Intent) {
    return {
      requiresNetwork: true,
      isBusy: intent === buttonIntent,
      disabled: isUploading || (intent !== undefined && intent !== buttonIntent),
      onPress: () => submitForm(buttonIntent),
    };
  }

  const isScheduled = saved?.status === 'scheduled';
  const hasSchedule = useWatch({ control, name: 'scheduledAt' }) !== null;
  const footer = (
    <>
      <FormError reportsFieldErrors control={control} />

      <Row>
        <Button
          {...getButtonProps('save')}
          variant={isScheduled ? 'primary' : 'secondary'}
          label={t(
            isScheduled && !hasSchedule && saved.scheduledAt ? 'editor.saveAsDraft' : 'common:save',
          )}
          style={styles.button}
        />
        {!isScheduled && (
          <Button
            {...getButtonProps('launch')}
            icon={Send}
            label={t(hasSchedule ? 'actions.schedule' : 'actions.send')}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
  const ContentFields = channel.rules?.supportsTemplates ? ApprovedTemplateFields : FreeTextFields;
  return (
    <FormScreen
      header={<StackHeader title={t(campaign ? 'editor.editTitle' : 'editor.createTitle')} />}
      footer={footer}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        hint={t('editor.nameHint')}
      />
      <SelectField
        label={t('editor.channel')}
        hint={t(`editor.channelHints.${channel.kind}`, { defaultValue: '' })}
        options={channels.map(({ id, kind, displayName }) => ({
          value: id,
          label: getChannelName(kind),
          description: displayName ?? undefined,
          leading: <ChannelIcon kind={kind} size={24} />,
        }))}
        value={channelId}
        error={formState.errors.channelId?.message}
        onChange={selectChannel}
      />
      <SectionLabel>{t('editor.audienceSection')}</SectionLabel>
      <AudienceFields form={form} />
      <SectionLabel>{t('editor.contentSection')}</SectionLabel>
      <ContentFields form={form} channel={channel} />
      <Button
        {...getButtonProps('trial')}
        variant="secondary"
        icon={FlaskConical}
        label={t('trial.action')}
      />
      <SectionLabel>{t('editor.scheduleSection')}</SectionLabel>
      <ScheduleFields form={form} channel={channel} />
      {isTrialOpen && saved && (
        <TrialSheet campaign={saved} onClose={() => setIsTrialOpen(false)} />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
