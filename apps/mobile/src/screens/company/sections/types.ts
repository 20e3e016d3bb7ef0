import type { ReactElement, ReactNode } from 'react';

/** What a section hands to the screen around it: the wizard, or its page under Mi negocio. */
export interface SectionContent {
  children: ReactNode;
  /** Resolves to whether the section was saved. Absent while there is nothing to save. */
  save?: () => Promise<boolean>;
  isDirty?: boolean;
  /** Shown above the main button. */
  error?: ReactNode;
  /** Replaces the main button while the section has another page. */
  nextPage?: { label: string; onPress: () => void };
}

export interface SectionProps {
  renderFrame: (content: SectionContent) => ReactElement;
  /** Limits the hours section to one branch. */
  branchId?: string;
}
