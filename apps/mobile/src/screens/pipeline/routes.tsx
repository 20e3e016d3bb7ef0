import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { i18n } from '@/i18n';
import type { AreaRoutes } from '@/navigation';
import { DealDetailScreen } from './DealDetailScreen';
import { DealFormScreen } from './DealFormScreen';
import { PipelineScreen } from './PipelineScreen';
import { StageFormScreen } from './StageFormScreen';
import { StagesScreen } from './StagesScreen';

export type PipelineParamList = {
  DealDetail: { dealId: string };
  DealForm: { dealId?: string; contactId?: string } | undefined;
  Stages: undefined;
  StageForm: { stageId?: string } | undefined;
};

export const pipelineRoutes: AreaRoutes = {
  tab: {
    name: 'Pipeline',
    component: PipelineScreen,
    icon: SquareKanban,
    getLabel: () => i18n.t('pipeline:title'),
  },
  screens: {
    DealDetail: { component: DealDetailScreen, path: 'deals/:dealId' },
    DealForm: { component: DealFormScreen, path: 'deal-form' },
    Stages: { component: StagesScreen, path: 'stages', role: 'owner' },
    StageForm: { component: StageFormScreen, role: 'owner' },
  },
};
