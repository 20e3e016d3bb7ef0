import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Campaign, CampaignCreate, Channel, Template } from '@/api/generated';
import { zAttachment, zCampaignCreate } from '@/api/generated/zod.gen';
import { formatPlaceholder, PLACEHOLDERS } from '../placeholders';

const fields = zCampaignCreate.shape;

// A draft may be incomplete. The server checks the content when the campaign is launched.
export const campaignFormSchema = z.object({
  name: z.string().trim().pipe(fields.name),
  channelId: fields.channelId,
  segmentTags: fields.segmentTags.unwrap(),
  subject: fields.subject.unwrap(),
  template: fields.template.unwrap(),
  templateId: z.string().nullable(),
  templateValues: z.record(z.string(), z.string()),
  fallbackName: fields.fallbackName.unwrap(),
  // Named after the request field, so that the server's errors appear under it.
  attachmentId: z.string().nullable(),
  attachment: zAttachment.nullable(),
  /** Undefined takes the server's default for the channel; null is no limit. */
  dailyLimit: z.number().nullable().optional(),
  scheduledAt: z.string().nullable(),
});

export type CampaignFormValues = z.infer<typeof campaignFormSchema>;
export type CampaignForm = UseFormReturn<CampaignFormValues>;

export function getNewCampaignValues(channel: Channel): CampaignFormValues {
  return {
    name: '',
    channelId: channel.id,
    segmentTags: [],
    subject: '',
    template: '',
    templateId: null,
    templateValues: {},
    fallbackName: '',
    attachmentId: null,
    attachment: null,
    scheduledAt: null,
  };
}

export function getCampaignValues(campaign: Campaign): CampaignFormValues {
  return campaignFormSchema.parse(campaign);
}

export function buildCampaignRequest({
  attachment: _attachment,
  ...request
}: CampaignFormValues): CampaignCreate {
  return request;
}

/** A variable named like a placeholder starts as that placeholder; the others start empty. */
export function getInitialTemplateValues({ variables }: Template): Record<string, string> {
  const isPlaceholder = (variable: string) => PLACEHOLDERS.some(name => name === variable);
  return Object.fromEntries(
    variables.map(variable => [
      variable,
      isPlaceholder(variable) ? formatPlaceholder(variable) : '',
    ]),
  );
}

/** The text of an approved template, with each variable replaced by its value or `getLabel`. */
export function fillTemplate(
  template: Template,
  values: Record<string, string>,
  getLabel: (variable: string) => string,
): string {
  const body = template.body.replace(
    /\{\{(\w+)\}\}/g,
    (_match, variable: string) => values[variable] || `[${getLabel(variable)}]`,
  );
  return [template.headerText, body, template.footer].filter(Boolean).join('\n\n');
}
