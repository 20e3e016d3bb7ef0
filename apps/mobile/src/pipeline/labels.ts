import type { Deal, Stage } from '@/api/generated';
import type { Tone } from '@/design';
import { i18n } from '@/i18n';

/** Open stages get warmer as their probability rises. */
export function getStageTone({ kind, probability }: Stage): Tone {
  if (kind !== 'open') {
    return kind === 'won' ? 'success' : 'danger';
  }
  if (probability < 25) {
    return 'neutral';
  }
  return probability <= 50 ? 'accent' : 'warning';
}

export function isOverdue(deal: Deal, stage: Stage, today: string): boolean {
  return stage.kind === 'open' && deal.expectedClose !== null && deal.expectedClose < today;
}

export function formatDealCount(count: number): string {
  return i18n.t('pipeline:dealCount', { count });
}
