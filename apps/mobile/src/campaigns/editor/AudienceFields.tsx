import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useContactTags } from '@/contacts';
import { Chip, ChipRow, Field } from '@/design';
import { AudiencePanel } from '../AudiencePanel';
import type { CampaignForm } from './campaignForm';

export function AudienceFields({ form: { control } }: { form: CampaignForm }) {
  const { t } = useTranslation('campaigns');
  const { field, fieldState } = useController({ control, name: 'segmentTags' });
  const [channelId, scheduledAt] = useWatch({ control, name: ['channelId', 'scheduledAt'] });
  const segmentTags = field.value;
  const knownTags = useContactTags().data?.items.map(tag => tag.name) ?? [];
  const tags = [...new Set([...knownTags, ...segmentTags])];

  function toggleTag(tag: string) {
    field.onChange(
      segmentTags.includes(tag)
        ? segmentTags.filter(other => other !== tag)
        : [...segmentTags, tag],
    );
  }

  return (
    <>
      <Field
        label={t('editor.segment')}
        hint={t(tags.length > 0 ? 'editor.segmentHint' : 'editor.noTagsHint')}
        error={fieldState.error?.message}
      >
        <ChipRow wrap>
          <Chip
            label={t('allContacts')}
            isSelected={segmentTags.length === 0}
            onPress={() => field.onChange([])}
          />
          {tags.map(tag => (
            <Chip
              key={tag}
              label={tag}
              isSelected={segmentTags.includes(tag)}
              onPress={() => toggleTag(tag)}
            />
          ))}
        </ChipRow>
      </Field>
      <AudiencePanel filter={{ channelId, segmentTags, scheduledAt }} />
    </>
  );
}
