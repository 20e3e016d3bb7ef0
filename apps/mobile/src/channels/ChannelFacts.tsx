import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import type { ChatChannelKind } from '@/api/channelsApi';
import { Column, Icon, Panel, Row, SectionLabel, Text } from '@/design';

const FACTS = [
  { key: 'window', icon: Clock },
  { key: 'other', icon: Info },
] as const;

export function ChannelFacts({ kind }: { kind: ChatChannelKind }) {
  const { t } = useTranslation('channels');
  return (
    <>
      <SectionLabel>{t('goodToKnow')}</SectionLabel>
      <Panel>
        <Column>
          {FACTS.map(({ key, icon }) => (
            <Row key={key} gap="md" align="flex-start">
              <Icon icon={icon} color="textMuted" />
              <Column fill>
                <Text color="textMuted">{t(`facts.${kind}.${key}`)}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Panel>
    </>
  );
}
