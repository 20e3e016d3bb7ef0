import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenLink } from '@/chat';
import { Button, Row } from '@/design';
import { useStartConversation } from '@/inbox/useStartConversation';
import { useChannels } from '@/state';

export function CallBackActions({ phone }: { phone: string }) {
  const { t } = useTranslation('calls');
  const openLink = useOpenLink();
  const { startConversation, isStarting } = useStartConversation();
  const whatsapp = useChannels().data?.find(
    ({ kind, status }) => kind === 'whatsapp' && status === 'connected',
  );
  return (
    <Row>
      <Button
        icon={Phone}
        label={t('detail.callBack')}
        onPress={() => openLink(`tel:${phone}`)}
        style={styles.button}
      />
      {whatsapp && (
        <Button
          variant="secondary"
          icon={MessageCircle}
          label={t('detail.write')}
          accessibilityLabel={t('detail.writeLabel')}
          isBusy={isStarting}
          requiresNetwork
          onPress={() => startConversation(whatsapp, { phone })}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
