import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, IconButton, MIN_TOUCH_SIZE, OptionSheet, Touchable } from '@/design';
import { useMemberOptions } from '@/forms/useMemberOptions';

interface MemberFilterButtonProps {
  memberId: string | null;
  onChange: (memberId: string | null) => void;
}

/** Absent in a team of one. */
export function MemberFilterButton({ memberId, onChange }: MemberFilterButtonProps) {
  const { t } = useTranslation('calendar');
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemberOptions(memberId);
  const selected = options.find(option => option.value === memberId);
  const label = `${t('memberFilter')}: ${selected?.label ?? t('everyone')}`;
  if (options.length < 2) {
    return null;
  }
  return (
    <>
      {selected ? (
        <Touchable aria-label={label} onPress={() => setIsOpen(true)}>
          <Avatar name={selected.label} size={MIN_TOUCH_SIZE} />
        </Touchable>
      ) : (
        <IconButton variant="raised" icon={Users} label={label} onPress={() => setIsOpen(true)} />
      )}
      <OptionSheet
        isOpen={isOpen}
        title={t('memberFilter')}
        options={[{ value: null, label: t('everyone'), icon: Users }, ...options]}
        value={memberId}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
