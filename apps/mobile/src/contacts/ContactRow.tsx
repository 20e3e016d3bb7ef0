import BellOff from 'lucide-react-native/icons/bell-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Contact } from '@/api/generated/types.gen';
import { Avatar, Badge, Icon, Row, SCREEN_MARGIN, spacing, Text, Touchable } from '@/design';
import { getChannelSummary, getContactName, getContactSubtitle } from './labels';

export const AVATAR_SIZE = 44;

interface ContactRowProps {
  contact: Contact;
  onPress: (contact: Contact) => void;
  style?: StyleProp<ViewStyle>;
}

export const ContactRow = memo(function ContactRow({ contact, onPress, style }: ContactRowProps) {
  const { t } = useTranslation('contacts');
  const name = getContactName(contact);
  const subtitle = getContactSubtitle(contact) ?? getChannelSummary(contact);
  const [firstTag, ...otherTags] = contact.tags;
  const label = [name, subtitle, ...contact.tags, contact.optOut && t('optedOut')];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(contact)}
      style={[styles.row, style]}
    >
      <Avatar name={contact.name} size={AVATAR_SIZE} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={1}>
          {name}
        </Text>
        {subtitle ? (
          <Text color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {contact.optOut && <Icon icon={BellOff} size={16} color="textMuted" />}
      {firstTag ? (
        <Row gap="xs" justify="flex-end" style={styles.tags}>
          <Badge label={firstTag} tone="accent" />
          {otherTags.length > 0 && (
            <Text variant="caption" color="textMuted">{`+${otherTags.length}`}</Text>
          )}
        </Row>
      ) : null}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  tags: { maxWidth: '34%' },
});
