import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { i18n } from '@/i18n';
import type { AreaRoutes } from '@/navigation';
import { MoreScreen } from './MoreScreen';

export const moreRoutes: AreaRoutes = {
  tab: {
    name: 'More',
    component: MoreScreen,
    icon: LayoutGrid,
    getLabel: () => i18n.t('more:title'),
  },
};
