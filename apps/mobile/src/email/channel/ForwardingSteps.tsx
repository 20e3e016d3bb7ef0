import { useTranslation } from 'react-i18next';

import { NumberedSteps } from '@/channels';

import type { ProviderId } from './providers';

const STEP_KEYS = {
  gmail: ['gmail.open', 'gmail.add', 'gmail.confirm', 'gmail.enable', 'test'],
  microsoft: ['microsoft.open', 'microsoft.add', 'test'],
  other: ['other.open', 'other.add', 'test'],
} as const;

interface ForwardingStepsProps {
  providerId: ProviderId;
  address: string;
}

export function ForwardingSteps({ providerId, address }: ForwardingStepsProps) {
  const { t } = useTranslation('email');
  const hasOwnSteps = providerId === 'gmail' || providerId === 'microsoft';
  const keys = STEP_KEYS[hasOwnSteps ? providerId : 'other'];
  return <NumberedSteps steps={keys.map(key => t(`channel.steps.${key}`, { address }))} />;
}
