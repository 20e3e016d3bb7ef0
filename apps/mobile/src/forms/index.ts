export { applyApiError } from './applyApiError';
