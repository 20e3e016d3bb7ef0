import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FileCard, getChannelProblem, getFileInfo, usePickFiles } from '@/attachments';
import { getChannelName } from '@/conversations';
import { Button, Field, IconButton, useToast, type Binding } from '@/design';
import type { LocalFile } from '@/native';
import { useChannels } from '@/state';

interface HeaderFileFieldProps<Values extends FieldValues, Output> extends Binding<Values, Output> {
  label: string;
}

/** Picks the file of a media header. The value is a `LocalFile`, or null. */
export function HeaderFileField<Values extends FieldValues, Output>({
  label,
  ...binding
}: HeaderFileFieldProps<Values, Output>) {
  const { t } = useTranslation('templates');
  const { field, fieldState } = useController(binding);
  const pickFiles = usePickFiles();
  const showToast = useToast();
  const rules = useChannels().data?.find(({ kind }) => kind === 'whatsapp')?.rules;
  const file = field.value as LocalFile | null;

  async function pickFile() {
    const [picked] = await pickFiles();
    const problem = picked && rules && getChannelProblem(picked, rules, getChannelName('whatsapp'));
    if (problem) {
      showToast({ message: problem, tone: 'danger' });
    } else if (picked) {
      field.onChange(picked);
    }
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      {file ? (
        <FileCard
          file={getFileInfo(file)}
          trailing={
            <IconButton icon={X} label={t('file.remove')} onPress={() => field.onChange(null)} />
          }
        />
      ) : (
        <Button
          variant="secondary"
          icon={Paperclip}
          label={t('file.choose')}
          onPress={() => void pickFile()}
        />
      )}
    </Field>
  );
}
