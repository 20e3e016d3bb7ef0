import { ApiError } from '@/api/errors';
import { applyApiError } from './applyApiError';

function applyFieldErrors(fieldErrors: Record<string, string>) {
  const form = {
    getValues: jest.fn().mockReturnValue({ branches: [{ name: '' }] }),
    setError: jest.fn(),
  };
  applyApiError(form, new ApiError('validation_failed', 'Invalid body', 422, fieldErrors));
  return form.setError.mock.calls as unknown[];
}

it('puts a field error under its field, in Spanish', () => {
  expect(applyFieldErrors({ 'branches.0.name': 'required' })).toMatchObject([
    ['branches.0.name', { message: 'Este dato es obligatorio.' }],
  ]);
});

it('shows a form error for a field that the form does not have', () => {
  expect(applyFieldErrors({ clientId: 'invalid' })).toMatchObject([
    ['root', { message: 'Revisa los datos e inténtalo de nuevo.' }],
  ]);
});
