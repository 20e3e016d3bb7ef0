import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, SectionLabel, Sheet } from '@/design';
import { useMemberOptions } from '@/forms/useMemberOptions';
import { useIsRestrictedAgent } from '@/team/visibility';
import { CLOSE_PERIODS, type BoardFilters } from './boardFilters';

interface BoardFilterSheetProps {
  isOpen: boolean;
  filters: BoardFilters;
  onChange: (filters: BoardFilters) => void;
  onClose: () => void;
}

export function BoardFilterSheet({ isOpen, filters, onChange, onClose }: BoardFilterSheetProps) {
  const { t } = useTranslation('pipeline');
  const isRestricted = useIsRestrictedAgent();
  const owners = [{ value: null, label: t('filters.everyone') }, ...useMemberOptions()];
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('filters.title')}>
      {!isRestricted && (
        <>
          <SectionLabel>{t('filters.owner')}</SectionLabel>
          <ChipRow wrap>
            {owners.map(({ value, label }) => (
              <Chip
                key={String(value)}
                label={label}
                isSelected={value === filters.ownerId}
                onPress={() => onChange({ ...filters, ownerId: value })}
              />
            ))}
          </ChipRow>
        </>
      )}
      <SectionLabel>{t('filters.close')}</SectionLabel>
      <ChipRow wrap>
        {CLOSE_PERIODS.map(closePeriod => (
          <Chip
            key={closePeriod}
            label={t(`filters.periods.${closePeriod}`)}
            isSelected={closePeriod === filters.closePeriod}
            onPress={() => onChange({ ...filters, closePeriod })}
          />
        ))}
      </ChipRow>
      <Button label={t('filters.apply')} onPress={onClose} />
    </Sheet>
  );
}
