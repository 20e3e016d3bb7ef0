export { ContactPickerField } from './ContactPickerField';
export { ContactPickerSheet } from './ContactPickerSheet';
export { ContactRow } from './ContactRow';
export { getContactName } from './labels';
export { useContact, useContactSearch, useContactTags } from './queries';
