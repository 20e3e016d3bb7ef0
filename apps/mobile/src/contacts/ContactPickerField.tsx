import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '@/api/generated/types.gen';
import { Avatar, PickerField, type FieldProps } from '@/design';
import { ContactPickerSheet } from './ContactPickerSheet';
import { getContactName } from './labels';
import { useContact } from './queries';

interface ContactPickerFieldProps extends Partial<FieldProps> {
  /** The contact's ID. */
  value: string | null | undefined;
  onChange: (contactId: string, contact: Contact) => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
  disabled?: boolean;
}

export function ContactPickerField({
  value,
  onChange,
  label,
  ...fieldProps
}: ContactPickerFieldProps) {
  const { t } = useTranslation('contacts');
  const [isOpen, setIsOpen] = useState(false);
  const [pickedContact, setPickedContact] = useState<Contact>();
  const isPicked = pickedContact?.id === value;
  const { data: loadedContact } = useContact(isPicked ? null : value);
  const contact = isPicked ? pickedContact : loadedContact;

  function selectContact(selected: Contact) {
    setPickedContact(selected);
    onChange(selected.id, selected);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        label={label ?? t('picker.label')}
        text={contact && getContactName(contact)}
        placeholder={value ? t('picker.selected') : t('picker.title')}
        leading={contact && <Avatar name={contact.name} size={28} />}
        onPress={() => setIsOpen(true)}
      />
      <ContactPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={selectContact}
      />
    </>
  );
}
