import { useTranslation } from 'react-i18next';
import type { Branch } from '@/api/generated';
import { useBranches, useHoursForm, WeeklyHoursEditor } from '@/company';
import { Chip, ChipRow, Column, Panel, SwitchField, Text } from '@/design';
import { FormError } from '@/forms';
import { NoBranches } from './NoBranches';
import { SectionPlaceholder } from './SectionPlaceholder';
import type { SectionProps } from './types';

export function HoursSection({ renderFrame, branchId }: SectionProps) {
  const query = useBranches();
  if (!query.data) {
    return renderFrame({ children: <SectionPlaceholder query={query} /> });
  }
  const [firstBranch, ...otherBranches] = query.data.filter(
    ({ id }) => branchId === undefined || id === branchId,
  );
  return firstBranch ? (
    <HoursForm branches={[firstBranch, ...otherBranches]} renderFrame={renderFrame} />
  ) : (
    renderFrame({ children: <NoBranches /> })
  );
}

function HoursForm({ branches, renderFrame }: SectionProps & { branches: [Branch, ...Branch[]] }) {
  const { t } = useTranslation('company');
  const hoursForm = useHoursForm(branches);
  const { form, branch, schedule, nextUnreviewedBranch, selectBranch, changeSchedule } = hoursForm;

  return renderFrame({
    save: hoursForm.save,
    isDirty: hoursForm.isDirty,
    error: <FormError control={form.control} />,
    nextPage: nextUnreviewedBranch && {
      label: t('hours.nextBranch', { name: nextUnreviewedBranch.name }),
      onPress: () => selectBranch(nextUnreviewedBranch),
    },
    children: (
      <Column gap="sm">
        <ChipRow wrap>
          {branches.map(item => (
            <Chip
              key={item.id}
              label={item.name}
              isSelected={item.id === branch.id}
              onPress={() => selectBranch(item)}
            />
          ))}
        </ChipRow>
        {branch.hours.length === 0 && (
          <Text variant="caption" color="textMuted">
            {t('hours.suggested')}
          </Text>
        )}
        <WeeklyHoursEditor
          hours={schedule.hours}
          overlappingWeekday={hoursForm.overlappingWeekday}
          onChange={hours => changeSchedule({ hours })}
        />
        <Panel>
          <SwitchField
            label={t('hours.closedOnHolidays')}
            hint={t('hours.closedOnHolidaysHint')}
            value={schedule.closedOnHolidays}
            onChange={closedOnHolidays => changeSchedule({ closedOnHolidays })}
          />
        </Panel>
      </Column>
    ),
  });
}
