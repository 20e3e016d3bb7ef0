import type { Stage } from '@/api/generated';
import type { Option } from '@/design';
import { formatPercent } from '@/format';
import { StageDot } from './StageDot';

export function getStageOptions(stages: readonly Stage[]): Option<string>[] {
  return stages.map(stage => ({
    value: stage.id,
    label: stage.name,
    description: formatPercent(stage.probability),
    leading: <StageDot stage={stage} />,
  }));
}
