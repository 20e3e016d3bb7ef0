import { BranchesSection } from './BranchesSection';
import { BusinessSection } from './BusinessSection';
import { CatalogSection } from './CatalogSection';
import { HoursSection } from './HoursSection';

export type { SectionContent } from './types';

export const SECTIONS = {
  business: BusinessSection,
  branches: BranchesSection,
  hours: HoursSection,
  catalog: CatalogSection,
};

export type SectionName = keyof typeof SECTIONS;
