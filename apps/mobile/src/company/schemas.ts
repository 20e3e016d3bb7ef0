import { z } from 'zod';
import type { CompanyProfile } from '@/api/generated';
import { zBranchCreate, zCompanyProfileUpdate } from '@/api/generated/zod.gen';
import { emailSchema, nameSchema } from '@/auth';
import { formatPhone } from '@/format';
import { i18n } from '@/i18n';

// The limits come from the server's schemas. The server checks phones and the NIT's check digit.
const profileRules = zCompanyProfileUpdate.required().shape;
const branchRules = zBranchCreate.required().shape;

function allowEmpty<Output>(schema: z.ZodType<Output, string | null>) {
  return z
    .string()
    .trim()
    .transform((text): string | null => text || null)
    .pipe(schema.nullable());
}

export const businessSchema = z
  .object({
    name: nameSchema,
    description: profileRules.description,
    city: profileRules.city,
    nit: z.string().trim().max(20),
    checkDigit: z.string().trim(),
    phone: allowEmpty(profileRules.phone),
    email: allowEmpty(z.string().nullable().pipe(emailSchema)),
    website: allowEmpty(profileRules.website),
  })
  .refine(({ nit, checkDigit }) => Boolean(nit) === Boolean(checkDigit), {
    path: ['nit'],
    error: () => i18n.t('company:fieldErrors.incomplete_nit'),
  })
  .transform(({ nit, checkDigit, ...values }) => ({
    ...values,
    nit: nit ? `${nit}-${checkDigit}` : null,
  }));

export function getBusinessFormValues(profile?: CompanyProfile): z.input<typeof businessSchema> {
  const [nit = '', checkDigit = ''] = profile?.nit?.split('-') ?? [];
  return {
    name: profile?.name ?? '',
    description: profile?.description ?? '',
    city: profile?.city ?? '',
    nit,
    checkDigit,
    phone: profile?.phone ? formatPhone(profile.phone) : '',
    email: profile?.email ?? '',
    website: profile?.website ?? '',
  };
}

export const catalogSchema = z.object({ catalogSummary: profileRules.catalogSummary });

export const branchSchema = z.object({
  name: nameSchema,
  address: branchRules.address,
  phone: allowEmpty(branchRules.phone),
});

/** `900123456-8` becomes `900.123.456-8`. */
export function formatNit(nit: string): string {
  return nit.replace(/\B(?=(\d{3})+-)/g, '.');
}
