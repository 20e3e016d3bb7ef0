import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import type { CallDetail } from '@/api/generated';
import { Bubble, BubbleLabel } from '@/chat';
import { joinAmountsAndTimes } from '@/conversations';
import { Column, Row, Text } from '@/design';
import { capitalize, formatDuration, getFirstName } from '@/format';

export function Transcript({ call }: { call: CallDetail }) {
  const { t } = useTranslation('calls');
  if (call.transcript.length === 0) {
    return <Text color="textMuted">{t('detail.noTranscript')}</Text>;
  }
  return (
    <Column gap="sm">
      {call.transcript.map(({ speaker, text, offsetSec }, index) => {
        const isAssistant = speaker === 'assistant';
        const callerName = getFirstName(call.contactName) || t('detail.caller');
        return (
          <Bubble key={index} tone={isAssistant ? 'assistant' : 'inbound'}>
            <Row gap="xs">
              {isAssistant ? (
                <BubbleLabel icon={Sparkles} color="assistantAccent" text={t('detail.assistant')} />
              ) : (
                <BubbleLabel color="accent" text={callerName} />
              )}
              <Text variant="caption" color="textMuted">
                {formatDuration(offsetSec)}
              </Text>
            </Row>
            <Text variant="message" selectable>
              {joinAmountsAndTimes(capitalize(text))}
            </Text>
          </Bubble>
        );
      })}
    </Column>
  );
}
