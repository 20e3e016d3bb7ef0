export { applyApiError } from './applyApiError';
export { EditorScreen } from './EditorScreen';
export { getFirstErrorMessage, useErrorToast } from './errorMessages';
export { FormError } from './FormError';
