import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/design';
import { useMember } from '@/state';
import type { BoardFilters } from './boardFilters';

interface ActiveFilterChipsProps {
  filters: BoardFilters;
  onChange: (filters: BoardFilters) => void;
}

export function ActiveFilterChips({ filters, onChange }: ActiveFilterChipsProps) {
  const { t } = useTranslation('pipeline');
  const ownerName = useMember(filters.ownerId)?.displayName;

  function renderChip(name: string, remainingFilters: BoardFilters) {
    return (
      <Chip
        isSelected
        label={name}
        accessibilityLabel={t('filters.remove', { name })}
        trailingIcon={X}
        onPress={() => onChange(remainingFilters)}
      />
    );
  }

  return (
    <ChipRow>
      {ownerName && renderChip(ownerName, { ...filters, ownerId: null })}
      {filters.closePeriod !== 'any' &&
        renderChip(t(`filters.periods.${filters.closePeriod}`), { ...filters, closePeriod: 'any' })}
    </ChipRow>
  );
}
