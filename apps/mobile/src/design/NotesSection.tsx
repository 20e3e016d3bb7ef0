import { useTranslation } from 'react-i18next';

import { Panel, SectionLabel } from './Panel';
import { Text } from './Text';

/** The team's notes on a detail screen. It is absent while `notes` is empty. */
export function NotesSection({ notes }: { notes: string }) {
  const { t } = useTranslation('design');
  if (!notes) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('notes')}</SectionLabel>
      <Panel>
        <Text selectable variant="message">
          {notes}
        </Text>
      </Panel>
    </>
  );
}
