import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import type { ChatChannelKind } from '@/api/channelsApi';
import { Button, SectionLabel } from '@/design';
import { NumberedSteps } from './NumberedSteps';

const BOT_FATHER_URL = 'https://t.me/BotFather';

interface ConnectionStepsProps {
  kind: ChatChannelKind;
  onOpenUrl: (url: string) => void;
}

export function ConnectionSteps({ kind, onOpenUrl }: ConnectionStepsProps) {
  const { t } = useTranslation('channels');
  return (
    <>
      <SectionLabel>{t('howToConnect')}</SectionLabel>
      <NumberedSteps steps={t(`steps.${kind}`, { returnObjects: true })}>
        {kind === 'telegram' && (
          <Button
            variant="secondary"
            size="small"
            icon={ExternalLink}
            label={t('openBotFather')}
            onPress={() => onOpenUrl(BOT_FATHER_URL)}
          />
        )}
      </NumberedSteps>
    </>
  );
}
