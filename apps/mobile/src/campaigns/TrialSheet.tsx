import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { campaignsApi } from '@/api/campaignsApi';
import type { Campaign, CampaignTrialRequest } from '@/api/generated';
import { ContactPickerSheet } from '@/contacts';
import { Button, Sheet, TextField, useToast } from '@/design';
import { getFirstErrorMessage, useErrorToast } from '@/forms';
import { useAppNavigation } from '@/navigation';

interface TrialSheetProps {
  campaign: Campaign;
  onClose: () => void;
}

/** Asks for the member's own number or email or, on the other channels, their own contact. */
export function TrialSheet({ campaign: { id, channelKind }, onClose }: TrialSheetProps) {
  const { t } = useTranslation('campaigns');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showError = useErrorToast('campaigns');
  const [address, setAddress] = useState('');
  const isEmail = channelKind === 'email';
  const takesAddress = isEmail || channelKind === 'whatsapp';

  const trial = useMutation({
    mutationFn: (body: CampaignTrialRequest) => campaignsApi.sendTrial(id, body),
    onSuccess: ({ conversationId, failureReason }) => {
      onClose();
      showToast({
        message: failureReason ? t(`failures.${failureReason}`) : t('trial.sent'),
        tone: failureReason ? 'danger' : 'success',
        action: {
          label: t('trial.open'),
          onPress: () => navigation.navigate(isEmail ? 'Email' : 'Chat', { conversationId }),
        },
      });
    },
    onError: error => {
      if (!takesAddress) {
        showError(error);
      }
    },
  });
  const sendToAddress = () => trial.mutate(isEmail ? { email: address } : { phone: address });

  if (!takesAddress) {
    return (
      <ContactPickerSheet
        isOpen
        title={t('trial.pickContact')}
        onClose={onClose}
        onSelect={contact => trial.mutate({ contactId: contact.id })}
      />
    );
  }
  return (
    <Sheet isOpen title={t('trial.action')} message={t('trial.message')} onClose={onClose}>
      <TextField
        label={t(isEmail ? 'trial.email' : 'trial.phone')}
        keyboardType={isEmail ? 'email-address' : 'phone-pad'}
        autoComplete={isEmail ? 'email' : 'tel'}
        autoCapitalize="none"
        value={address}
        error={trial.error ? getFirstErrorMessage(trial.error, 'campaigns') : undefined}
        onChangeText={setAddress}
        onSubmitEditing={sendToAddress}
      />
      <Button
        requiresNetwork
        label={t('trial.send')}
        isBusy={trial.isPending}
        onPress={sendToAddress}
      />
    </Sheet>
  );
}
