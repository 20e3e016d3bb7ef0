import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CallDetail } from '@/api/generated';
import { Column, getTint, Icon, radius, Row, spacing, Text, useTheme } from '@/design';
import { capitalize, formatDuration, getFirstName } from '@/format';

export function Transcript({ call }: { call: CallDetail }) {
  const { t } = useTranslation('calls');
  const { colors } = useTheme();
  if (call.transcript.length === 0) {
    return <Text color="textMuted">{t('detail.noTranscript')}</Text>;
  }
  return (
    <Column gap="sm">
      {call.transcript.map(({ speaker, text, offsetSec }, index) => {
        const isAssistant = speaker === 'assistant';
        const backgroundColor = isAssistant
          ? getTint(colors.assistantAccent)
          : colors.surfaceRaised;
        return (
          <Column
            key={index}
            gap="xs"
            style={[styles.bubble, isAssistant && styles.assistant, { backgroundColor }]}
          >
            <Row gap="xs">
              {isAssistant && <Icon icon={Sparkles} size={12} color="assistantAccent" />}
              <Text
                variant="caption"
                weight="bold"
                color={isAssistant ? 'assistantAccent' : 'accent'}
              >
                {isAssistant
                  ? t('detail.assistant')
                  : getFirstName(call.contactName) || t('detail.caller')}
              </Text>
              <Text variant="caption" color="textMuted">
                {formatDuration(offsetSec)}
              </Text>
            </Row>
            <Text variant="message" selectable>
              {capitalize(text)}
            </Text>
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '86%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.bubble,
  },
  assistant: { alignSelf: 'flex-end' },
});
