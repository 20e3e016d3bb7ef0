import type { AreaRoutes } from '@/navigation';

export type PipelineParamList = {
  DealDetail: { dealId: string };
  DealForm: { dealId?: string; contactId?: string } | undefined;
};

export const pipelineRoutes: AreaRoutes = {};
