import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/design';
import { formatPhone } from '@/format';
import { useAppNavigation, useHasRoute } from '@/navigation';
import { useChannels } from '@/state';

export function CallsEmptyState() {
  const { t } = useTranslation('calls');
  const navigation = useAppNavigation();
  const canConfigure = useHasRoute('CallSettings');
  const number = useChannels().data?.find(({ kind }) => kind === 'phone')?.externalAccountId;
  if (number) {
    return (
      <EmptyState
        icon={Phone}
        title={t('empty.title')}
        message={t('empty.message', { number: formatPhone(number) })}
      />
    );
  }
  const action = { label: t('empty.action'), onPress: () => navigation.navigate('CallSettings') };
  return (
    <EmptyState
      icon={Phone}
      title={t('empty.setupTitle')}
      message={t(canConfigure ? 'empty.ownerMessage' : 'empty.agentMessage')}
      action={canConfigure ? action : undefined}
    />
  );
}
