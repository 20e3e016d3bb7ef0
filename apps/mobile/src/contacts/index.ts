export { ContactPickerField } from './ContactPickerField';
export { ContactPickerSheet } from './ContactPickerSheet';
export { ContactRow } from './ContactRow';
export { getChannelName, getContactName, getFirstErrorMessage } from './labels';
export { useContact, useContactSearch, useContactTags } from './queries';
