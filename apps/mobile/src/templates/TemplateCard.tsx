import { useTranslation } from 'react-i18next';
import type { Template } from '@/api/generated';
import { Badge, Column, Panel, Row, Text, Touchable } from '@/design';
import { formatTemplateName, getDisplayStatus, STATUS_TONES } from './labels';
import { TemplateText, type TemplateValues } from './TemplateText';

interface TemplateCardProps {
  template: Template;
  values?: TemplateValues;
  showsStatus?: boolean;
  onPress: () => void;
}

export function TemplateCard({
  template,
  values,
  showsStatus = false,
  onPress,
}: TemplateCardProps) {
  const { t } = useTranslation('templates');
  const status = getDisplayStatus(template);
  const traits = [
    t(`categories.${template.category}`),
    template.headerMediaKind && t(`headers.${template.headerMediaKind}`),
  ];
  return (
    <Touchable onPress={onPress}>
      <Panel>
        <Column gap="sm">
          <Row align="flex-start">
            <Column fill gap="none">
              <Text variant="rowTitle" weight="bold" numberOfLines={2}>
                {formatTemplateName(template.name)}
              </Text>
              <Text variant="caption" color="textMuted">
                {traits.filter(Boolean).join(' · ')}
              </Text>
            </Column>
            {showsStatus && <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />}
          </Row>
          <TemplateText body={template.body} values={values} color="textMuted" numberOfLines={3} />
        </Column>
      </Panel>
    </Touchable>
  );
}
