import { zodResolver } from '@hookform/resolvers/zod';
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
import { FormTextField } from '@/design';
import { formatPhone } from '@/format';
import { EditorScreen } from '@/forms';
import type { ScreenProps } from '@/navigation';

export function BranchFormScreen({ route }: ScreenProps<'BranchForm'>) {
  const { t } = useTranslation('company');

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

  return (
    <EditorScreen
      form={form}
      namespace="company"
      title={t(branch ? 'branches.editTitle' : 'branches.newTitle')}
      submitLabel={t('branches.save')}
      onSave={values =>
        branch
          ? updateBranch.mutateAsync({ id: branch.id, ...values })
          : createBranch.mutateAsync(values)
      }
      deletion={
        branch && {
          label: t('branches.delete'),
          question: t('branches.deleteTitle', { name: branch.name }),
          message: t('branches.deleteMessage'),
          run: () => deleteBranch.mutateAsync(branch.id),
        }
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
    </EditorScreen>
  );
}
