import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import type { StageChange } from '@/api/generated';
import { IconTile, ListPanel, ListRow, SectionLabel } from '@/design';
import { formatDateTime, useTimeZone } from '@/format';
import { useMember } from '@/state';

const TILES = {
  open: { icon: ArrowRight, tone: 'neutral' },
  won: { icon: Trophy, tone: 'success' },
  lost: { icon: CircleX, tone: 'danger' },
} as const;

export function StageHistory({ history }: { history: readonly StageChange[] }) {
  const { t } = useTranslation('pipeline');
  return (
    <>
      <SectionLabel>{t('deal.history')}</SectionLabel>
      <ListPanel>
        {history.map(change => (
          <StageChangeRow key={change.id} change={change} />
        ))}
      </ListPanel>
    </>
  );
}

function StageChangeRow({ change }: { change: StageChange }) {
  const { t } = useTranslation('pipeline');
  const timeZone = useTimeZone();
  const member = useMember(change.memberId);
  const author = change.memberId ? member?.displayName : t('deal.assistant');
  return (
    <ListRow
      leading={<IconTile {...TILES[change.stageKind]} />}
      title={change.stageName}
      subtitle={[formatDateTime(change.createdAt, timeZone), author].filter(Boolean).join(' · ')}
    />
  );
}
