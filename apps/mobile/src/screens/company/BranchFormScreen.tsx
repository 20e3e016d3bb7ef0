import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  branchSchema,
  useBranches,
  useCreateBranch,
  useDeleteBranch,
  useUpdateBranch,
} from '@/company';
import {
  Button,
  FormScreen,
  FormTextField,
  StackHeader,
  useConfirm,
  useDiscardPrompt,
} from '@/design';
import { formatPhone } from '@/format';
import { applyApiError, FormError } from '@/forms';
import type { ScreenProps } from '@/navigation';

export function BranchFormScreen({ navigation, route }: ScreenProps<'BranchForm'>) {
  const { t } = useTranslation('company');
  const confirm = useConfirm();
  // The screen opens from a loaded list, and keeps the branch while it is being deleted.
  const { data: branches } = useBranches();
  const [branch] = useState(() => branches?.find(({ id }) => id === route.params?.branchId));
  const createBranch = useCreateBranch();
  const updateBranch = useUpdateBranch();
  const deleteBranch = useDeleteBranch();
  const form = useForm({
    resolver: zodResolver(branchSchema),
    defaultValues: {
      name: branch?.name ?? '',
      address: branch?.address ?? '',
      phone: branch?.phone ? formatPhone(branch.phone) : '',
    },
  });
  const allowLeave = useDiscardPrompt(form.formState.isDirty);

  async function finishWith(request: Promise<unknown>) {
    try {
      await request;
      allowLeave();
      navigation.goBack();
    } catch (error) {
      applyApiError(form, error, 'company');
    }
  }

  const submitForm = form.handleSubmit(values =>
    finishWith(
      branch
        ? updateBranch.mutateAsync({ id: branch.id, ...values })
        : createBranch.mutateAsync(values),
    ),
  );

  async function confirmDeletion({ id, name }: { id: string; name: string }) {
    const isConfirmed = await confirm({
      title: t('branches.deleteTitle', { name }),
      message: t('branches.deleteMessage'),
      confirmLabel: t('branches.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await finishWith(deleteBranch.mutateAsync(id));
    }
  }

  return (
    <FormScreen
      header={<StackHeader title={t(branch ? 'branches.editTitle' : 'branches.newTitle')} />}
      footer={
        <Button
          label={t('branches.save')}
          isBusy={form.formState.isSubmitting}
          requiresNetwork
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('branches.name')}
        placeholder={t('branches.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormTextField
        control={form.control}
        name="address"
        label={t('branches.address')}
        placeholder={t('branches.addressPlaceholder')}
        hint={t('branches.addressHint')}
        autoComplete="street-address"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('phone')}
        placeholder={t('phonePlaceholder')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormError control={form.control} />
      {branch && (
        <Button
          variant="dangerLink"
          icon={Trash}
          label={t('branches.delete')}
          isBusy={deleteBranch.isPending}
          requiresNetwork
          onPress={() => confirmDeletion(branch)}
        />
      )}
    </FormScreen>
  );
}
