import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Contact } from '@/api/generated/types.gen';
import { Icon, Panel, Row, spacing, Text, Touchable, useToast, type IconComponent } from '@/design';
import { useNative } from '@/native';
import { useAppNavigation } from '@/navigation';

export function ContactActions({ contact }: { contact: Contact }) {
  const { t } = useTranslation('contacts');
  const navigation = useAppNavigation();
  const { links } = useNative();
  const showToast = useToast();
  const params = { contactId: contact.id };

  function callContact() {
    links
      .openUrl(`tel:${contact.phone}`)
      .catch(() => showToast({ message: t('detail.callFailed'), tone: 'danger' }));
  }

  return (
    <Row align="stretch">
      <ActionTile
        icon={MessageCircle}
        label={t('detail.write')}
        onPress={() => navigation.navigate('NewConversation', params)}
      />
      {contact.phone ? (
        <ActionTile icon={Phone} label={t('detail.call')} onPress={callContact} />
      ) : null}
      <ActionTile
        icon={SquareKanban}
        label={t('detail.deal')}
        onPress={() => navigation.navigate('DealForm', params)}
      />
      <ActionTile
        icon={CalendarPlus}
        label={t('detail.appointment')}
        onPress={() => navigation.navigate('AppointmentForm', params)}
      />
    </Row>
  );
}

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function ActionTile({ icon, label, onPress }: ActionTileProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Panel style={styles.panel}>
        <Icon icon={icon} color="accent" />
        <Text variant="caption" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  panel: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
});
