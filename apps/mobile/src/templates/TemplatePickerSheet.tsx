import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation, Template } from '@/api/generated';
import { Button, EmptyState, PanelSkeleton, QueryView, Sheet } from '@/design';
import { getFirstName } from '@/format';
import { useAppNavigation, useHasRoute } from '@/navigation';
import { useSession } from '@/state';
import { formatTemplateName } from './labels';
import { useTemplates } from './queries';
import { SendTemplateForm } from './SendTemplateForm';
import { TemplateCard } from './TemplateCard';

interface TemplatePickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  conversation: Conversation;
}

/** Lets a member choose an approved template, fill it in and send it to `conversation`. */
export function TemplatePickerSheet({ isOpen, ...props }: TemplatePickerSheetProps) {
  return isOpen ? <OpenPicker {...props} /> : null;
}

function OpenPicker({ onClose, conversation }: Omit<TemplatePickerSheetProps, 'isOpen'>) {
  const { t } = useTranslation('templates');
  const navigation = useAppNavigation();
  const canManage = useHasRoute('Templates');
  const { workspace } = useSession();
  const query = useTemplates();
  const [selected, setSelected] = useState<Template>();
  const knownValues = { name: getFirstName(conversation.contactName), business: workspace.name };

  function openTemplates() {
    onClose();
    navigation.navigate('Templates');
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={selected ? formatTemplateName(selected.name) : t('picker.title')}
      message={selected ? undefined : t('picker.message')}
    >
      {selected ? (
        <>
          <SendTemplateForm
            template={selected}
            conversation={conversation}
            knownValues={knownValues}
            onSent={onClose}
          />
          <Button
            variant="muted"
            label={t('picker.chooseAnother')}
            onPress={() => setSelected(undefined)}
          />
        </>
      ) : (
        <QueryView
          query={query}
          skeleton={<PanelSkeleton heights={[96, 96]} />}
          isEmpty={templates => !templates.some(template => template.canSend)}
          empty={
            <EmptyState
              isCompact
              icon={LayoutTemplate}
              title={t('picker.emptyTitle')}
              message={t(canManage ? 'picker.emptyForOwner' : 'picker.emptyForAgent')}
              action={canManage ? { label: t('picker.manage'), onPress: openTemplates } : undefined}
            />
          }
        >
          {templates =>
            templates
              .filter(template => template.canSend)
              .map(template => (
                <TemplateCard
                  key={template.id}
                  template={template}
                  values={knownValues}
                  onPress={() => setSelected(template)}
                />
              ))
          }
        </QueryView>
      )}
    </Sheet>
  );
}
