import { useMutation } from '@tanstack/react-query';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { attachmentsApi } from '@/api/attachmentsApi';
import type { Attachment, Channel } from '@/api/generated';
import { FileCard, getChannelProblem, usePickFiles } from '@/attachments';
import { getChannelName } from '@/conversations';
import { Button, Field, IconButton, Panel } from '@/design';
import { getFirstErrorMessage } from '@/forms';
import { useNative, type LocalFile, type PickOptions } from '@/native';
import type { CampaignForm } from './campaignForm';

export const UPLOAD_MUTATION_KEY = ['campaignFile'];

interface FileFieldProps {
  form: CampaignForm;
  channel: Channel;
  label: string;
  pickKind?: PickOptions['kind'];
}

export function FileField({ form, channel, label, pickKind }: FileFieldProps) {
  const { t } = useTranslation('campaigns');
  const { files } = useNative();
  const pickFiles = usePickFiles();
  const { field: idField, fieldState } = useController({
    control: form.control,
    name: 'attachmentId',
  });
  const { field: attachmentField } = useController({ control: form.control, name: 'attachment' });
  const attachment = attachmentField.value;

  function setAttachment(value: Attachment | null) {
    attachmentField.onChange(value);
    idField.onChange(value?.id ?? null);
  }

  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: (file: LocalFile) => attachmentsApi.upload(files, file),
    onSuccess: setAttachment,
  });

  async function pickFile() {
    const [file] = await pickFiles({ kind: pickKind });
    if (file) {
      upload.mutate(file);
    }
  }

  const uploadError = upload.error && getFirstErrorMessage(upload.error, 'campaigns');
  const channelProblem =
    attachment &&
    channel.rules &&
    getChannelProblem(attachment, channel.rules, getChannelName(channel.kind));
  return (
    <Field label={label} error={uploadError ?? channelProblem ?? fieldState.error?.message}>
      {attachment ? (
        <Panel style={styles.panel}>
          <FileCard
            file={attachment}
            trailing={
              <IconButton
                icon={X}
                color="textMuted"
                label={t('editor.removeFile')}
                onPress={() => setAttachment(null)}
              />
            }
          />
        </Panel>
      ) : (
        <Button
          requiresNetwork
          variant="secondary"
          icon={Paperclip}
          label={t('editor.attach')}
          isBusy={upload.isPending}
          onPress={() => void pickFile()}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: 'hidden' },
});
