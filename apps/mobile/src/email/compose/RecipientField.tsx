import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getContactName, useContactSearch } from '@/contacts';
import { Avatar, Column, ListPanel, ListRow, TextField } from '@/design';

import type { ComposeValues, ValidComposeValues } from './composeSchema';
import { splitAddresses } from './recipients';

const MIN_SEARCH_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;
const LAST_ENTRY = /[^,;]*$/;

interface RecipientFieldProps {
  control: Control<ComposeValues, unknown, ValidComposeValues>;
  name: 'to' | 'cc';
  autoFocus?: boolean;
  trailing?: ReactNode;
}

/** Comma-separated addresses. The entry being typed is completed from the contacts. */
export function RecipientField({ control, name, ...inputProps }: RecipientFieldProps) {
  const { t } = useTranslation('email');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [searchText, setSearchText] = useState('');
  // The input shows one line, so the hint lists everyone who will receive the email.
  const addresses = splitAddresses(value);

  function changeText(text: string) {
    onChange(text);
    setSearchText(LAST_ENTRY.exec(text)?.[0].trim() ?? '');
  }

  return (
    <Column gap="sm">
      <TextField
        {...inputProps}
        ref={ref}
        label={t(`compose.${name}`)}
        placeholder={t('compose.recipientPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        hint={addresses.length > 1 ? addresses.join('\n') : undefined}
        error={fieldState.error?.message}
        onChangeText={changeText}
        onBlur={onBlur}
      />
      {searchText.length >= MIN_SEARCH_LENGTH && (
        <ContactSuggestions
          searchText={searchText}
          onSelect={address =>
            changeText(`${value.replace(LAST_ENTRY, '')} ${address}, `.trimStart())
          }
        />
      )}
    </Column>
  );
}

interface ContactSuggestionsProps {
  searchText: string;
  onSelect: (address: string) => void;
}

function ContactSuggestions({ searchText, onSelect }: ContactSuggestionsProps) {
  const { items: contacts } = useContactSearch(searchText);
  const suggestions = contacts
    .flatMap(contact =>
      contact.email ? { name: getContactName(contact), address: contact.email } : [],
    )
    .filter(({ address }) => address !== searchText.toLowerCase())
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ListPanel>
      {suggestions.map(({ name, address }) => (
        <ListRow
          key={address}
          title={name}
          subtitle={address}
          leading={<Avatar name={name} size={32} />}
          hasChevron={false}
          onPress={() => onSelect(address)}
        />
      ))}
    </ListPanel>
  );
}
