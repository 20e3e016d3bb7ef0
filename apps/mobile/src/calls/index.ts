export { CallBackActions } from './CallBackActions';
export { CallRow } from './CallRow';
export { CallsEmptyState } from './CallsEmptyState';
export { CallSettingsForm } from './CallSettingsForm';
export { CallSummary } from './CallSummary';
export { useCall, useCalls, useCallSettings } from './queries';
export { Transcript } from './Transcript';
