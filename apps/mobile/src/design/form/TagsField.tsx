import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeForSearch } from '@/format';

import { Chip, ChipRow } from '../Chip';
import { IconButton } from '../IconButton';
import { Column } from '../Stack';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

const MAX_SUGGESTION_COUNT = 8;

export interface TagsFieldProps extends FieldProps {
  value: readonly string[];
  onChange: (tags: string[]) => void;
  suggestions?: readonly string[];
  placeholder?: string;
  maxLength?: number;
  /** Includes the text being typed in `value`. Pressing a submit button does not blur the input. */
  includesDraft?: boolean;
}

/** A list of short texts. A comma, the return key or leaving the field adds the typed one. */
export function TagsField({
  value,
  onChange,
  suggestions = [],
  maxLength = 40,
  includesDraft = false,
  ...fieldProps
}: TagsFieldProps) {
  const { t } = useTranslation('design');
  const [text, setText] = useState('');
  const [draftTag, setDraftTag] = useState<string | null>(null);
  const addedTags = value.filter(tag => tag !== draftTag);
  const hasTag = (tags: readonly string[], tag: string) =>
    tags.some(other => normalizeForSearch(other) === normalizeForSearch(tag));
  const offeredTags = suggestions
    .filter(
      tag => !hasTag(addedTags, tag) && normalizeForSearch(tag).includes(normalizeForSearch(text)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  function addTags(input: string) {
    const tags = [...addedTags];
    for (const tag of input.split(',').map(part => part.trim())) {
      if (tag && !hasTag(tags, tag)) {
        tags.push(tag);
      }
    }
    setText('');
    setDraftTag(null);
    if (tags.length > addedTags.length || draftTag !== null) {
      onChange(tags);
    }
  }

  function changeDraft(input: string) {
    setText(input);
    if (includesDraft) {
      const tag = input.trim();
      const isNewTag = tag !== '' && !hasTag(addedTags, tag);
      setDraftTag(isNewTag ? tag : null);
      onChange(isNewTag ? [...addedTags, tag] : addedTags);
    }
  }

  return (
    <Column gap="xs">
      <TextField
        {...fieldProps}
        value={text}
        maxLength={maxLength}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={input => (input.includes(',') ? addTags(input) : changeDraft(input))}
        onSubmitEditing={() => addTags(text)}
        onBlur={() => addTags(text)}
        trailing={
          text.trim() !== '' && (
            <IconButton
              icon={Plus}
              color="accent"
              label={t('add', { name: text })}
              onPress={() => addTags(text)}
            />
          )
        }
      />
      <ChipRow wrap>
        {addedTags.map(tag => (
          <Chip
            key={tag}
            isSelected
            label={tag}
            trailingIcon={X}
            accessibilityLabel={t('remove', { name: tag })}
            onPress={() => onChange(value.filter(other => other !== tag))}
          />
        ))}
        {offeredTags.map(tag => (
          <Chip
            key={tag}
            label={tag}
            icon={Plus}
            accessibilityLabel={t('add', { name: tag })}
            onPress={() => addTags(tag)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
