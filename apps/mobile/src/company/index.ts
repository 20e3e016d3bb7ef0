export { BranchList } from './BranchList';
export { BranchSummary } from './BranchSummary';
export { createFormSaver } from './createFormSaver';
export * from './queries';
export * from './schemas';
export { useHoursForm } from './useHoursForm';
export { WeeklyHoursEditor } from './WeeklyHoursEditor';
