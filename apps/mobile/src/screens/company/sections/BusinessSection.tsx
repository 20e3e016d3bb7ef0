import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  businessSchema,
  createFormSaver,
  getBusinessFormValues,
  useCompanyProfile,
  useUpdateCompanyProfile,
} from '@/company';
import { FormTextField, Row } from '@/design';
import { FormError } from '@/forms';
import { SectionPlaceholder } from './SectionPlaceholder';
import type { SectionProps } from './types';

export function BusinessSection({ renderFrame }: SectionProps) {
  const query = useCompanyProfile();
  const { t } = useTranslation('company');
  const updateProfile = useUpdateCompanyProfile();
  const form = useForm({
    resolver: zodResolver(businessSchema),
    // A cached profile can be stale: untouched fields follow the server.
    values: getBusinessFormValues(query.data),
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { isDirty } = form.formState;

  if (!query.data) {
    return renderFrame({ children: <SectionPlaceholder query={query} /> });
  }

  return renderFrame({
    save: createFormSaver(form, updateProfile.mutateAsync),
    isDirty,
    error: <FormError reportsFieldErrors control={control} />,
    children: (
      <>
        <FormTextField
          control={control}
          name="name"
          label={t('business.name')}
          autoCapitalize="words"
          textContentType="organizationName"
        />
        <FormTextField
          control={control}
          name="description"
          label={t('business.description')}
          placeholder={t('business.descriptionPlaceholder')}
          multiline
        />
        <FormTextField
          control={control}
          name="city"
          label={t('business.city')}
          placeholder={t('business.cityPlaceholder')}
          autoCapitalize="words"
          textContentType="addressCity"
        />
        <Row align="flex-start">
          <FormTextField
            control={control}
            name="nit"
            label={t('business.nit')}
            hint={t('business.nitHint')}
            placeholder={t('business.nitPlaceholder')}
            keyboardType="number-pad"
            containerStyle={styles.nit}
          />
          <FormTextField
            control={control}
            name="checkDigit"
            label={t('business.checkDigit')}
            keyboardType="number-pad"
            maxLength={1}
            containerStyle={styles.checkDigit}
          />
        </Row>
        <FormTextField
          control={control}
          name="phone"
          label={t('phone')}
          placeholder={t('phonePlaceholder')}
          inputMode="tel"
          autoComplete="tel"
        />
        <FormTextField
          control={control}
          name="email"
          label={t('business.email')}
          placeholder={t('business.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="website"
          label={t('business.website')}
          placeholder={t('business.websitePlaceholder')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </>
    ),
  });
}

const styles = StyleSheet.create({ nit: { flex: 1 }, checkDigit: { width: 72 } });
