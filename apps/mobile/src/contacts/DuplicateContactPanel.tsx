import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import { Avatar, ListPanel, ListRow } from '@/design';
import { useAppNavigation } from '@/navigation';
import { getContactName } from './labels';
import { useContact } from './queries';

interface DuplicateContactPanelProps {
  duplicateId: string;
  /** Given while editing a contact, which can be merged with the duplicate. */
  onMerge?: () => void;
}

export function DuplicateContactPanel({ duplicateId, onMerge }: DuplicateContactPanelProps) {
  const { t } = useTranslation('contacts');
  const navigation = useAppNavigation();
  const { data: duplicate } = useContact(duplicateId);
  return (
    <ListPanel>
      <ListRow
        leading={<Avatar name={duplicate?.name ?? ''} size={38} />}
        title={duplicate ? getContactName(duplicate) : t('form.existingContact')}
        subtitle={t('form.openDuplicate')}
        onPress={() => navigation.push('ContactDetail', { contactId: duplicateId })}
      />
      {onMerge && <ListRow icon={Merge} title={t('form.mergeDuplicate')} onPress={onMerge} />}
    </ListPanel>
  );
}
