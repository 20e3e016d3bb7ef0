import type { AreaRoutes } from '@/navigation';

export const moreRoutes: AreaRoutes = {};
