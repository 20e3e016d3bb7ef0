import { zodResolver } from '@hookform/resolvers/zod';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  catalogSchema,
  createFormSaver,
  useCompanyProfile,
  useUpdateCompanyProfile,
} from '@/company';
import { Banner, FormTextField } from '@/design';
import { FormError } from '@/forms';
import { SectionPlaceholder } from './SectionPlaceholder';
import type { SectionProps } from './types';

export function CatalogSection({ renderFrame }: SectionProps) {
  const { t } = useTranslation('company');
  const query = useCompanyProfile();
  const updateProfile = useUpdateCompanyProfile();
  const form = useForm({
    resolver: zodResolver(catalogSchema),
    values: { catalogSummary: query.data?.catalogSummary ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = form.formState;

  if (!query.data) {
    return renderFrame({ children: <SectionPlaceholder query={query} /> });
  }
  return renderFrame({
    save: createFormSaver(form, updateProfile.mutateAsync),
    isDirty,
    error: <FormError control={form.control} />,
    children: (
      <>
        <FormTextField
          control={form.control}
          name="catalogSummary"
          label={t('catalog.label')}
          placeholder={t('catalog.placeholder')}
          multiline
          style={styles.summary}
        />
        <Banner tone="assistant" icon={Sparkles} message={t('catalog.assistantHint')} />
      </>
    ),
  });
}

const styles = StyleSheet.create({ summary: { minHeight: 200 } });
