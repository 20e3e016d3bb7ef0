import { api } from './client';
import type {
  CampaignCounts,
  CampaignCreate,
  CampaignTrialRequest,
  CampaignUpdate,
} from './generated';
import {
  zCampaign,
  zCampaignAudience,
  zCampaignPage,
  zCampaignRecipientPage,
  zCampaignSalePage,
  zCampaignTrial,
} from './generated/zod.gen';

export type CampaignAction = 'launch' | 'unschedule' | 'pause' | 'resume' | 'cancel' | 'duplicate';
export type CampaignMetric = keyof CampaignCounts;

export interface AudienceFilter {
  channelId: string;
  segmentTags: string[];
  scheduledAt: string | null;
}

export const campaignsApi = {
  list: (cursor?: string, signal?: AbortSignal) =>
    api.get('/campaigns', zCampaignPage, { params: { cursor }, signal }),
  get: (campaignId: string) => api.get(`/campaigns/${campaignId}`, zCampaign),
  create: (body: CampaignCreate) => api.post('/campaigns', body, zCampaign),
  update: (campaignId: string, body: CampaignUpdate) =>
    api.patch(`/campaigns/${campaignId}`, body, zCampaign),
  delete: (campaignId: string) => api.delete(`/campaigns/${campaignId}`),
  runAction: (campaignId: string, action: CampaignAction) =>
    api.post(`/campaigns/${campaignId}/${action}`, undefined, zCampaign),
  sendTrial: (campaignId: string, body: CampaignTrialRequest) =>
    api.post(`/campaigns/${campaignId}/trials`, body, zCampaignTrial),
  getAudience: (params: AudienceFilter) =>
    api.get('/campaigns/audience', zCampaignAudience, { params }),
  listRecipients: (
    campaignId: string,
    metric: CampaignMetric,
    cursor?: string,
    signal?: AbortSignal,
  ) =>
    api.get(`/campaigns/${campaignId}/recipients`, zCampaignRecipientPage, {
      params: { metric, cursor },
      signal,
    }),
  listSales: (campaignId: string, cursor?: string, signal?: AbortSignal) =>
    api.get(`/campaigns/${campaignId}/sales`, zCampaignSalePage, { params: { cursor }, signal }),
};
