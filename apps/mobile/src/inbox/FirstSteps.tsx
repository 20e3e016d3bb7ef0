import { CommonActions } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Rocket from 'lucide-react-native/icons/rocket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Column,
  Icon,
  IconTile,
  Panel,
  ProgressBar,
  Row,
  SCREEN_MARGIN,
  Sheet,
  SheetRow,
  spacing,
  Text,
  Touchable,
} from '@/design';
import { useAppNavigation } from '@/navigation';
import { updatePreferences, usePreferences, useSession } from '@/state';
import { useFirstSteps, type FirstStep } from './useFirstSteps';

/** The checklist of a new owner. It disappears when every step is done, or when they hide it. */
export function FirstSteps() {
  const { member, workspace } = useSession();
  const hiddenIds = usePreferences(preferences => preferences.firstStepsHiddenFor);
  if (member.role !== 'owner' || hiddenIds.includes(workspace.id)) {
    return null;
  }
  return (
    <Checklist
      onHide={() => updatePreferences({ firstStepsHiddenFor: [...hiddenIds, workspace.id] })}
    />
  );
}

function Checklist({ onHide }: { onHide: () => void }) {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const steps = useFirstSteps();
  const doneCount = steps.filter(step => step.isDone).length;
  const progress = t('firstSteps.progress', { doneCount, stepCount: steps.length });
  if (doneCount === steps.length) {
    return null;
  }

  function openStep({ route }: FirstStep) {
    setIsOpen(false);
    navigation.dispatch(CommonActions.navigate(route));
  }

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.summary}>
        <Panel style={styles.panel}>
          <Row gap="md">
            <IconTile icon={Rocket} />
            <Column fill gap="sm">
              <Row justify="space-between">
                <Text weight="bold">{t('firstSteps.title')}</Text>
                <Text variant="caption" color="textMuted">
                  {progress}
                </Text>
              </Row>
              <ProgressBar progress={doneCount / steps.length} label={progress} height={4} />
            </Column>
            <Icon icon={ChevronRight} size={18} color="textMuted" />
          </Row>
        </Panel>
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('firstSteps.title')}
        message={t('firstSteps.message')}
      >
        <View>
          {steps.map(step => (
            <SheetRow
              key={step.name}
              role="checkbox"
              aria-checked={step.isDone}
              label={t(`firstSteps.${step.name}`)}
              disabled={step.isDone}
              leading={
                <Icon
                  icon={step.isDone ? CircleCheck : Circle}
                  color={step.isDone ? 'success' : 'textMuted'}
                />
              }
              trailing={!step.isDone && <Icon icon={ChevronRight} size={18} color="textMuted" />}
              onPress={() => openStep(step)}
            />
          ))}
        </View>
        <Button variant="muted" label={t('firstSteps.hide')} onPress={onHide} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: SCREEN_MARGIN, marginVertical: spacing.xs },
  panel: { padding: spacing.md },
});
