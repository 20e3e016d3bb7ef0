import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ApiError } from '@/api/errors';
import type { Branch } from '@/api/generated';
import { useUpdateBranch } from './queries';
import { createFormSaver } from './createFormSaver';
import { SUGGESTED_HOURS } from './weeklyHours';

type Schedule = Pick<Branch, 'hours' | 'closedOnHolidays'>;

function parseOverlappingWeekday(error: unknown): number | undefined {
  const code = error instanceof ApiError ? error.fieldErrors.hours : undefined;
  const match = code?.match(/^hours_overlap:(\d)$/);
  return match ? Number(match[1]) : undefined;
}

/** Edits the hours of `branches`, one at a time. Only hours that were on screen are saved. */
export function useHoursForm(branches: [Branch, ...Branch[]]) {
  const updateBranch = useUpdateBranch();
  const [selectedId, setSelectedId] = useState(branches[0].id);
  const branch = branches.find(({ id }) => id === selectedId) ?? branches[0];
  const form = useForm<Record<string, Schedule>>({
    defaultValues: { [branch.id]: getInitialSchedule(branch, SUGGESTED_HOURS) },
  });
  const schedules = useWatch({ control: form.control, compute: values => values });
  const schedule = schedules[branch.id] ?? getInitialSchedule(branch, SUGGESTED_HOURS);

  /** A branch without hours starts from those of the branch on screen. */
  function selectBranch(nextBranch: Branch) {
    if (!schedules[nextBranch.id]) {
      form.setValue(nextBranch.id, getInitialSchedule(nextBranch, schedule.hours));
    }
    setSelectedId(nextBranch.id);
  }

  function changeSchedule(changes: Partial<Schedule>) {
    updateBranch.reset();
    form.clearErrors();
    form.setValue(branch.id, { ...form.getValues(branch.id), ...changes }, { shouldDirty: true });
  }

  const save = createFormSaver(form, async values => {
    for (const { id } of branches.filter(item => item.id in values)) {
      try {
        await updateBranch.mutateAsync({ id, ...values[id] });
      } catch (error) {
        setSelectedId(id);
        throw error;
      }
    }
  });

  return {
    form,
    isDirty: form.formState.isDirty,
    branch,
    schedule,
    nextUnreviewedBranch: branches.find(({ id, hours }) => !schedules[id] && hours.length === 0),
    overlappingWeekday:
      updateBranch.variables?.id === branch.id
        ? parseOverlappingWeekday(updateBranch.error)
        : undefined,
    selectBranch,
    changeSchedule,
    save,
  };
}

function getInitialSchedule(branch: Branch, suggestedHours: Schedule['hours']): Schedule {
  const hours = branch.hours.length > 0 ? branch.hours : suggestedHours;
  return { hours, closedOnHolidays: branch.closedOnHolidays };
}
