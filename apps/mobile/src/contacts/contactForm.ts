import { z } from 'zod';
import { ApiError } from '@/api/errors';
import type { Contact, ContactRequest } from '@/api/generated/types.gen';
import { zContactRequest } from '@/api/generated/zod.gen';
import { formatPhone } from '@/format';
import { i18n } from '@/i18n';

const { name, notes, tags } = zContactRequest.shape;

// The server validates the phone, because only it knows how numbers are normalised.
export const contactFormSchema = z
  .object({
    name: name.unwrap(),
    phone: z.string().trim(),
    email: z
      .string()
      .trim()
      .pipe(z.email().or(z.literal(''))),
    tags: tags.unwrap(),
    notes: notes.unwrap(),
    acceptsCampaigns: z.boolean(),
  })
  .refine(values => values.name.trim() || values.phone || values.email, {
    path: ['name'],
    error: () => i18n.t('contacts:fieldErrors.contact_empty'),
  });

export type ContactFormValues = z.infer<typeof contactFormSchema>;

export function getContactFormValues(contact?: Contact): ContactFormValues {
  return {
    name: contact?.name ?? '',
    phone: contact?.phone ? formatPhone(contact.phone) : '',
    email: contact?.email ?? '',
    tags: contact?.tags ?? [],
    notes: contact?.notes ?? '',
    acceptsCampaigns: !contact?.optOut,
  };
}

/** Sends only what differs from `initialValues`, so an opt-out that arrived meanwhile is kept. */
export function buildContactRequest(
  values: ContactFormValues,
  initialValues: ContactFormValues,
): ContactRequest {
  const hasChanged = (field: keyof ContactFormValues) =>
    JSON.stringify(values[field]) !== JSON.stringify(initialValues[field]);
  return {
    ...(hasChanged('name') && { name: values.name }),
    ...(hasChanged('phone') && { phone: values.phone || null }),
    ...(hasChanged('email') && { email: values.email || null }),
    ...(hasChanged('tags') && { tags: values.tags }),
    ...(hasChanged('notes') && { notes: values.notes }),
    ...(hasChanged('acceptsCampaigns') && { optOut: !values.acceptsCampaigns }),
  };
}

/** The ID in a `duplicate_contact:<id>` error of `field`. */
export function findDuplicateId(error: unknown, field: 'phone' | 'email'): string | undefined {
  const code = error instanceof ApiError ? error.fieldErrors[field] : undefined;
  return code?.match(/^duplicate_contact:(.+)$/)?.[1];
}
