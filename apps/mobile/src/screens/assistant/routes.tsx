import type { AreaRoutes } from '@/navigation';

export type AssistantParamList = {
  Assistant: undefined;
};

export const assistantRoutes: AreaRoutes = {};
