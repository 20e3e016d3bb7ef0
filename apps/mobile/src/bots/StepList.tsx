import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActionSheet,
  Button,
  Column,
  Icon,
  IconButton,
  Panel,
  ReorderControl,
  Row,
  spacing,
  Text,
  useConfirm,
} from '@/design';
import { createStep, MAX_STEP_COUNT, STEP_TYPES, type BotFormControl } from './botForm';
import { StepFields } from './StepFields';
import { STEP_ICONS } from './stepIcons';

export function StepList({ control }: { control: BotFormControl }) {
  const { t } = useTranslation('bots');
  const confirm = useConfirm();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { fields, append, move, remove } = useFieldArray({ control, name: 'steps' });

  async function confirmRemoval(index: number) {
    const isConfirmed = await confirm({
      title: t('steps.removeQuestion', { number: index + 1 }),
      message: t('steps.removeMessage'),
      confirmLabel: t('steps.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      remove(index);
    }
  }

  return (
    <Column>
      {fields.map(({ id, type }, index) => (
        <Panel key={id} testID="bot-step" style={styles.step}>
          <Row gap="none" style={styles.header}>
            <Icon icon={STEP_ICONS[type]} size={18} color="accent" />
            <Text weight="bold" role="heading" style={styles.title}>
              {`${index + 1}. ${t(`types.${type}.name`)}`}
            </Text>
            <ReorderControl
              name={t('steps.name', { number: index + 1 })}
              index={index}
              itemCount={fields.length}
              onMove={move}
            />
            <IconButton
              icon={Trash}
              color="textMuted"
              label={t('steps.remove', { number: index + 1 })}
              disabled={fields.length === 1}
              onPress={() => confirmRemoval(index)}
            />
          </Row>
          <StepFields control={control} index={index} type={type} />
        </Panel>
      ))}
      {fields.length < MAX_STEP_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('steps.add')}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('steps.add')}
        actions={STEP_TYPES.map(type => ({
          icon: STEP_ICONS[type],
          label: t(`types.${type}.name`),
          description: t(`types.${type}.description`),
          onPress: () => append(createStep(type), { shouldFocus: false }),
        }))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.md, paddingTop: spacing.xs },
  header: { marginRight: -spacing.md, marginBottom: -spacing.sm },
  title: { flex: 1, marginLeft: spacing.sm },
});
