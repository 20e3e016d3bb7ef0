import { ApiError } from '@/api/errors';
import {
  buildContactRequest,
  contactFormSchema,
  findDuplicateId,
  getContactFormValues,
} from './contactForm';

const initialValues = { ...getContactFormValues(), name: 'Ana', phone: '310 555 0142' };

it('sends only the changed fields, so a newer opt-out is not overwritten', () => {
  const request = buildContactRequest({ ...initialValues, name: 'Ana María' }, initialValues);

  expect(request).toEqual({ name: 'Ana María' });
});

it('sends a cleared phone as null', () => {
  expect(buildContactRequest({ ...initialValues, phone: '' }, initialValues)).toEqual({
    phone: null,
  });
});

it('refuses a contact without a name, a phone or an email', () => {
  const { error } = contactFormSchema.safeParse(getContactFormValues());

  expect(error?.issues.map(issue => issue.path)).toEqual([['name']]);
});

it('reads the existing contact from a duplicate error', () => {
  const error = new ApiError('validation_failed', '', 422, { phone: 'duplicate_contact:abc' });

  expect(findDuplicateId(error, 'phone')).toBe('abc');
});
