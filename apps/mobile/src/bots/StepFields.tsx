import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BotStep } from '@/api/generated';
import { FormSelectField, FormSwitchField, FormTagsField, FormTextField } from '@/design';
import { useMemberOptions } from '@/forms/useMemberOptions';
import type { BotFormControl } from './botForm';

interface StepProps {
  control: BotFormControl;
  index: number;
}

export function StepFields({ type, ...props }: StepProps & { type: BotStep['type'] }) {
  const Fields = FIELDS_BY_TYPE[type];
  return <Fields {...props} />;
}

function MessageFields({ control, index }: StepProps) {
  const { t } = useTranslation('bots');
  return (
    <>
      <FormTextField
        control={control}
        name={`steps.${index}.text`}
        label={t('steps.text')}
        multiline
      />
      <FormSwitchField
        control={control}
        name={`steps.${index}.endsBot`}
        label={t('steps.endsBot')}
      />
    </>
  );
}

function QuestionFields({ control, index }: StepProps) {
  const { t } = useTranslation('bots');
  return (
    <>
      <FormTextField
        control={control}
        name={`steps.${index}.text`}
        label={t('steps.question')}
        multiline
      />
      <FormTextField
        control={control}
        name={`steps.${index}.answerName`}
        label={t('steps.answerName')}
        placeholder={t('steps.answerNamePlaceholder')}
      />
    </>
  );
}

function ConditionFields({ control, index }: StepProps) {
  const { t } = useTranslation('bots');
  const targets = useWatch({ control, name: 'steps' }).map(({ key, type }, targetIndex) => ({
    value: key,
    label: t('steps.jumpTo', { number: targetIndex + 1, type: t(`types.${type}.name`) }),
  }));
  return (
    <>
      <FormTagsField
        control={control}
        name={`steps.${index}.keywords`}
        label={t('steps.keywords')}
        placeholder={t('steps.keywordsPlaceholder')}
      />
      <FormSelectField
        control={control}
        name={`steps.${index}.targetKey`}
        label={t('steps.target')}
        hint={t('steps.targetHint')}
        placeholder={t('steps.chooseTarget')}
        options={[...targets.slice(index + 1), { value: null, label: t('steps.end') }]}
      />
    </>
  );
}

function AssignFields({ control, index }: StepProps) {
  const { t } = useTranslation('bots');
  const options = useMemberOptions();
  return (
    <FormSelectField
      control={control}
      name={`steps.${index}.assigneeId`}
      label={t('steps.assignee')}
      placeholder={t('steps.chooseAssignee')}
      hint={t('steps.assigneeHint')}
      options={options}
    />
  );
}

const FIELDS_BY_TYPE = {
  message: MessageFields,
  question: QuestionFields,
  condition: ConditionFields,
  assign: AssignFields,
};
