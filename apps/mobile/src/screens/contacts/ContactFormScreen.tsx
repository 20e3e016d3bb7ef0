import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Contact } from '@/api/generated/types.gen';
import {
  buildContactRequest,
  contactFormSchema,
  findDuplicateId,
  getContactFormValues,
  type ContactFormValues,
} from '@/contacts/contactForm';
import { DuplicateContactPanel } from '@/contacts/DuplicateContactPanel';
import { useContact, useContactTags, useSaveContact } from '@/contacts/queries';
import {
  Button,
  FormScreen,
  FormSwitchField,
  FormTagsField,
  FormTextField,
  PanelSkeleton,
  QueryPlaceholder,
  Screen,
  StackHeader,
  useConfirm,
  useDiscardPrompt,
} from '@/design';
import { applyApiError, FormError } from '@/forms';
import { useAppNavigation, type ScreenProps } from '@/navigation';

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>) {
  const { t } = useTranslation('contacts');
  const contactId = route.params?.contactId;
  const query = useContact(contactId);
  if (contactId && !query.data) {
    return (
      <Screen header={<StackHeader title={t('form.editTitle')} />}>
        <QueryPlaceholder
          query={query}
          skeleton={<PanelSkeleton heights={[72, 72, 72, 72, 120]} />}
        />
      </Screen>
    );
  }
  return <ContactForm contact={query.data} />;
}

function ContactForm({ contact }: { contact?: Contact }) {
  const { t } = useTranslation(['contacts', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const saveContact = useSaveContact(contact?.id);
  const tagNames = useContactTags().data?.items.map(tag => tag.name);
  const [initialValues] = useState(() => getContactFormValues(contact));
  const form = useForm({ resolver: zodResolver(contactFormSchema), defaultValues: initialValues });
  const { control, formState } = form;
  const allowLeave = useDiscardPrompt(formState.isDirty);

  function confirmOptIn() {
    return confirm({
      title: t('optIn.title'),
      message: t('optIn.message'),
      confirmLabel: t('optIn.confirm'),
    });
  }

  async function submitForm(values: ContactFormValues) {
    const request = buildContactRequest(values, initialValues);
    if (request.optOut === false && !(await confirmOptIn())) {
      return;
    }
    try {
      const saved = await saveContact.mutateAsync(request);
      allowLeave();
      if (contact) {
        navigation.goBack();
      } else {
        navigation.replace('ContactDetail', { contactId: saved.id });
      }
    } catch (error) {
      applyApiError(form, error, 'contacts');
    }
  }

  function renderDuplicate(field: 'phone' | 'email') {
    const duplicateId = formState.errors[field] && findDuplicateId(saveContact.error, field);
    if (!duplicateId) {
      return null;
    }
    const openMerge = (contactId: string) => {
      form.resetField(field);
      navigation.navigate('ContactMerge', { contactId, otherId: duplicateId });
    };
    return (
      <DuplicateContactPanel
        duplicateId={duplicateId}
        onMerge={contact && (() => openMerge(contact.id))}
      />
    );
  }

  return (
    <FormScreen
      header={<StackHeader title={t(contact ? 'form.editTitle' : 'form.createTitle')} />}
      footer={
        <>
          <FormError reportsFieldErrors control={control} />
          <Button
            requiresNetwork
            label={t('common:save')}
            isBusy={formState.isSubmitting}
            onPress={() => void form.handleSubmit(submitForm)()}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!contact}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        hint={t('form.phoneHint')}
        keyboardType="phone-pad"
        autoComplete="off"
      />
      {renderDuplicate('phone')}
      <FormTextField
        control={control}
        name="email"
        label={t('fields.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {renderDuplicate('email')}
      <FormTagsField
        control={control}
        name="tags"
        label={t('fields.tags')}
        placeholder={t('form.tagsPlaceholder')}
        suggestions={tagNames}
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('form.notesPlaceholder')}
      />
      <FormSwitchField
        control={control}
        name="acceptsCampaigns"
        label={t('form.acceptsCampaigns')}
        hint={t('form.acceptsCampaignsHint')}
      />
    </FormScreen>
  );
}
