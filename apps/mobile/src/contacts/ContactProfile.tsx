import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Contact } from '@/api/generated/types.gen';
import {
  Avatar,
  Badge,
  Column,
  MIN_TOUCH_SIZE,
  Row,
  Sheet,
  spacing,
  TagsField,
  Text,
  Touchable,
} from '@/design';
import { getFirstErrorMessage } from '@/forms';
import { getContactName, getContactSubtitle } from './labels';
import { useContactTags, useSaveContact } from './queries';

export function ContactProfile({ contact }: { contact: Contact }) {
  const { t } = useTranslation('contacts');
  const [isEditingTags, setIsEditingTags] = useState(false);
  const subtitle = getContactSubtitle(contact);
  return (
    <Column align="center" gap="none">
      <Avatar name={contact.name} size={76} />
      <Text selectable variant="heading" role="heading" align="center" style={styles.name}>
        {getContactName(contact)}
      </Text>
      {subtitle ? (
        <Text selectable color="textMuted" align="center">
          {subtitle}
        </Text>
      ) : null}
      <Touchable
        aria-label={[t('detail.editTags'), ...contact.tags].join(', ')}
        onPress={() => setIsEditingTags(true)}
        style={styles.tags}
      >
        <Row wrap justify="center">
          {contact.tags.map(tag => (
            <Badge key={tag} label={tag} tone="accent" />
          ))}
          <Badge label={t('detail.addTag')} icon={Plus} />
        </Row>
      </Touchable>
      <Sheet
        isOpen={isEditingTags}
        title={t('fields.tags')}
        onClose={() => setIsEditingTags(false)}
      >
        <TagsEditor contact={contact} />
      </Sheet>
    </Column>
  );
}

/** Saves each change at once. */
function TagsEditor({ contact }: { contact: Contact }) {
  const { t } = useTranslation('contacts');
  const { mutate, isPending, variables, error } = useSaveContact(contact.id);
  const tagNames = useContactTags().data?.items.map(tag => tag.name);
  return (
    <TagsField
      isLabelHidden
      label={t('detail.newTag')}
      placeholder={t('form.tagsPlaceholder')}
      value={(isPending && variables.tags) || contact.tags}
      suggestions={tagNames}
      error={error ? getFirstErrorMessage(error, 'contacts') : undefined}
      onChange={tags => mutate({ tags })}
    />
  );
}

const styles = StyleSheet.create({
  name: { marginTop: spacing.sm, fontSize: 24, lineHeight: 30 },
  tags: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: spacing.sm },
});
