import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, StackHeader, Text, useDiscardPrompt, useToast } from '@/design';
import { useAppNavigation, type ScreenProps } from '@/navigation';
import { SECTIONS, type SectionContent, type SectionName } from './sections';

/** One step of the wizard, edited on its own from Mi negocio. */
export function ProfileSectionScreen({ route }: ScreenProps<'ProfileSection'>) {
  const { section, branchId } = route.params;
  const Section = SECTIONS[section];
  return (
    <Section
      branchId={branchId}
      renderFrame={content => <SectionFrame {...content} section={section} />}
    />
  );
}

function SectionFrame(props: SectionContent & { section: SectionName }) {
  const { section, save, isDirty = false, nextPage } = props;
  const { t } = useTranslation('company');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const allowLeave = useDiscardPrompt(isDirty);

  const saveSection = useMutation({
    async mutationFn() {
      if (await save?.()) {
        showToast({ message: t('saved'), tone: 'success' });
        allowLeave();
        navigation.goBack();
      }
    },
  });

  const footer = save && section !== 'branches' && (
    <>
      {props.error}
      <Button
        label={t('save')}
        isBusy={saveSection.isPending}
        requiresNetwork
        onPress={() => saveSection.mutate()}
        {...nextPage}
      />
    </>
  );

  return (
    <FormScreen header={<StackHeader title={t(`${section}.title`)} />} footer={footer}>
      <Text color="textMuted">{t(`${section}.explanation`)}</Text>
      {props.children}
    </FormScreen>
  );
}
