export { applyApiError } from './applyApiError';
export { FormError } from './FormError';
