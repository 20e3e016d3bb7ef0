import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '@/api/errors';
import { useUpdateWorkspace } from '@/company';
import {
  Button,
  FormScreen,
  InlineError,
  spacing,
  StackHeader,
  StepProgress,
  Text,
  useConfirmDiscard,
  useToast,
} from '@/design';
import { FormIntro } from '@/forms/FormIntro';
import { useAppNavigation } from '@/navigation';
import { useSession } from '@/state';
import { SECTIONS, type SectionContent, type SectionName } from './sections';

export const WIZARD_STEPS: SectionName[] = ['business', 'branches', 'hours', 'catalog'];

/** `profileStep` counts the completed steps, so it is also the index of the step to resume. */
export function ProfileWizardScreen() {
  const { profileStep } = useSession().workspace;
  const [stepIndex, setStepIndex] = useState(profileStep < WIZARD_STEPS.length ? profileStep : 0);
  const section = WIZARD_STEPS[stepIndex] ?? 'business';
  const Section = SECTIONS[section];
  return (
    <Section
      renderFrame={content => (
        <WizardFrame {...content} {...{ section, stepIndex }} onStepChange={setStepIndex} />
      )}
    />
  );
}

interface WizardFrameProps extends SectionContent {
  section: SectionName;
  stepIndex: number;
  onStepChange: (stepIndex: number) => void;
}

function WizardFrame(props: WizardFrameProps) {
  const { section, stepIndex, onStepChange, save, isDirty = false, nextPage } = props;
  const { t } = useTranslation('company');
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const showToast = useToast();
  const updateWorkspace = useUpdateWorkspace();
  const isFinishedRef = useRef(false);
  const stepNumber = stepIndex + 1;
  const isLastStep = stepNumber === WIZARD_STEPS.length;

  const openInbox = () => navigation.popTo('Tabs', { screen: 'Inbox' });

  const completeStep = useMutation({
    async mutationFn() {
      if (!(await save?.())) {
        return;
      }
      await updateWorkspace.mutateAsync({ profileStep: stepNumber });
      if (isLastStep) {
        isFinishedRef.current = true;
        showToast({ message: t('wizard.finished'), tone: 'success' });
        openInbox();
      } else {
        onStepChange(stepIndex + 1);
      }
    },
  });

  /** Saves what was typed, and asks before discarding what cannot be saved. */
  async function confirmLeavingStep(): Promise<boolean> {
    return isFinishedRef.current || !isDirty || (await save?.()) || confirmDiscard();
  }

  async function leaveStep(action: NavigationAction) {
    if (!(await confirmLeavingStep())) {
      return;
    }
    if (action.type === 'GO_BACK' && stepIndex > 0) {
      onStepChange(stepIndex - 1);
    } else {
      navigation.dispatch(action);
    }
  }

  // Android's back button and the header's both return to the previous step.
  usePreventRemove(isDirty || stepIndex > 0, ({ data }) => void leaveStep(data.action));

  const header = (
    <StackHeader
      actions={
        <Button
          variant="link"
          label={t('wizard.later')}
          onPress={openInbox}
          style={styles.laterButton}
        />
      }
    >
      <Text color="textMuted">
        {t('wizard.step', { step: stepNumber, stepCount: WIZARD_STEPS.length })}
      </Text>
    </StackHeader>
  );
  const footer = save && (
    <>
      {props.error}
      {completeStep.error && <InlineError message={getErrorMessage(completeStep.error)} />}
      <Button
        label={t(isLastStep ? 'wizard.finish' : 'wizard.continue')}
        isBusy={completeStep.isPending}
        requiresNetwork
        onPress={() => completeStep.mutate()}
        {...nextPage}
      />
    </>
  );

  return (
    <FormScreen header={header} footer={footer}>
      <StepProgress step={stepNumber} stepCount={WIZARD_STEPS.length} />
      <FormIntro title={t(`${section}.question`)} message={t(`${section}.explanation`)} />
      {props.children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ laterButton: { marginRight: spacing.sm } });
