import { api } from './client';
import { zAssistantSummary } from './generated/zod.gen';

export const firstStepsApi = {
  async isAssistantTrained(): Promise<boolean> {
    const { faqCount, productCount } = await api.get('/assistant/summary', zAssistantSummary);
    return faqCount + productCount > 0;
  },
};
