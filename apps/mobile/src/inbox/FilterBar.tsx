import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Layers from 'lucide-react-native/icons/layers';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getChannelName, STATUS_ICONS, STATUSES, useConversationCounts } from '@/conversations';
import { ChannelIcon, Chip, ChipRow, OptionSheet } from '@/design';
import { INBOX_CHANNEL_KINDS } from './channelStatus';
import { SCOPES, type InboxFilters } from './filters';

interface FilterBarProps {
  filters: InboxFilters;
  onChange: (changes: Partial<InboxFilters>) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps) {
  const { t } = useTranslation('inbox');
  const [openSheet, setOpenSheet] = useState<'channel' | 'status' | null>(null);
  const { data: counts } = useConversationCounts(filters.status);
  const { status, channelKind, isStarredOnly } = filters;
  // The server counts by status only.
  const areCountsExact = channelKind === null && !isStarredOnly;
  const channelName = channelKind && getChannelName(channelKind);

  return (
    <>
      <ChipRow>
        {SCOPES.map(scope => (
          <Chip
            key={scope}
            label={t(`filters.${scope}`)}
            count={areCountsExact && scope !== 'all' ? counts?.[scope] : 0}
            isSelected={filters.scope === scope}
            onPress={() => onChange({ scope })}
          />
        ))}
        <Chip
          label={channelName ?? t('filters.channel')}
          accessibilityLabel={t('filters.channelButton', {
            channel: channelName ?? t('filters.allChannels'),
          })}
          trailingIcon={ChevronDown}
          isSelected={channelKind !== null}
          onPress={() => setOpenSheet('channel')}
        />
        {!isStarredOnly && (
          <Chip
            label={t(`statuses.${status}`)}
            accessibilityLabel={t('filters.statusButton', { status: t(`statuses.${status}`) })}
            trailingIcon={ChevronDown}
            isSelected={status !== 'open'}
            onPress={() => setOpenSheet('status')}
          />
        )}
        <Chip
          label={t('filters.starred')}
          icon={Star}
          isSelected={isStarredOnly}
          onPress={() => onChange({ isStarredOnly: !isStarredOnly })}
        />
      </ChipRow>
      <OptionSheet
        isOpen={openSheet === 'channel'}
        onClose={() => setOpenSheet(null)}
        title={t('filters.channel')}
        value={channelKind}
        onSelect={kind => onChange({ channelKind: kind })}
        options={[
          { value: null, label: t('filters.allChannels'), icon: Layers },
          ...INBOX_CHANNEL_KINDS.map(kind => ({
            value: kind,
            label: getChannelName(kind),
            leading: <ChannelIcon kind={kind} size={22} />,
          })),
        ]}
      />
      <OptionSheet
        isOpen={openSheet === 'status'}
        onClose={() => setOpenSheet(null)}
        title={t('filters.status')}
        value={status}
        onSelect={value => onChange({ status: value })}
        options={STATUSES.map(value => ({
          value,
          label: t(`statuses.${value}`),
          description: t(`statusHints.${value}`),
          icon: STATUS_ICONS[value],
        }))}
      />
    </>
  );
}
