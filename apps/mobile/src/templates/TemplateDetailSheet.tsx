import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Template } from '@/api/generated';
import { Banner, Button, Sheet, useConfirm, useToast } from '@/design';
import { useErrorToast } from '@/forms';
import { formatTemplateName, getDisplayStatus, STATUS_TONES } from './labels';
import { useDeleteTemplate } from './queries';
import { TemplatePreview } from './TemplatePreview';

interface TemplateDetailSheetProps {
  /** The sheet is closed without one. */
  template: Template | undefined;
  onClose: () => void;
}

export function TemplateDetailSheet({ template, onClose }: TemplateDetailSheetProps) {
  const { t } = useTranslation(['templates', 'common']);
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const { mutate: deleteTemplate } = useDeleteTemplate();

  async function confirmDeletion({ id, name }: Template) {
    onClose();
    const isConfirmed = await confirm({
      title: t('delete.title', { name: formatTemplateName(name) }),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteTemplate(id, {
        onSuccess: () => showToast({ message: t('delete.done') }),
        onError: showError,
      });
    }
  }

  if (!template) {
    return null;
  }
  const status = getDisplayStatus(template);
  const explanation = template.rejectionReason === 'INCORRECT_CATEGORY' ? 'wrongCategory' : status;
  return (
    <Sheet isOpen onClose={onClose} title={formatTemplateName(template.name)}>
      <Banner tone={STATUS_TONES[status]} message={t(`explanations.${explanation}`)} />
      <TemplatePreview template={template} values={template.examples} />
      <Button
        variant="dangerLink"
        icon={Trash}
        label={t('delete.action')}
        requiresNetwork
        onPress={() => void confirmDeletion(template)}
      />
    </Sheet>
  );
}
