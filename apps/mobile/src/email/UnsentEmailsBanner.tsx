import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Sheet, type BannerProps } from '@/design';
import { useOutboxItems, type OutboxItem } from '@/outbox';

import { UnsentEmail } from './UnsentEmail';

type UnsentEmailsBannerProps = Pick<BannerProps, 'style'>;

/** Leads to the new emails and forwards in the offline queue, which have no conversation yet. */
export function UnsentEmailsBanner({ style }: UnsentEmailsBannerProps) {
  const items = useOutboxItems(null);
  return items.length > 0 ? <BannerWithSheet items={items} style={style} /> : null;
}

function BannerWithSheet({ items, style }: UnsentEmailsBannerProps & { items: OutboxItem[] }) {
  const { t } = useTranslation('email');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const refusedCount = items.filter(item => item.errorCode !== null).length;
  return (
    <>
      <Banner
        tone={refusedCount > 0 ? 'danger' : 'neutral'}
        icon={refusedCount > 0 ? TriangleAlert : Clock}
        message={
          refusedCount > 0
            ? t('unsent.refusedCount', { count: refusedCount })
            : t('unsent.queuedCount', { count: items.length })
        }
        action={{ label: t('unsent.show'), onPress: () => setIsSheetOpen(true) }}
        style={style}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('unsent.title')}>
        {items.map(item => (
          <UnsentEmail key={item.clientId} item={item} />
        ))}
      </Sheet>
    </>
  );
}
