import { z } from 'zod';
import { getFieldErrorMessage } from '@/api/errors';

function getIssueCode(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return 'required';
  }
  switch (issue.code) {
    case 'too_big':
      return issue.origin === 'string' ? 'too_long' : 'out_of_range';
    case 'too_small':
      if (issue.origin === 'array') {
        return 'required';
      }
      return issue.origin === 'string' ? 'too_short' : 'out_of_range';
    case 'invalid_format':
      return issue.format === 'email' ? 'invalid_email' : 'invalid';
    default:
      return 'invalid';
  }
}

/** Gives every zod rule without a message of its own the Spanish text of the server's error code. */
export function installValidationMessages(): void {
  z.config({ customError: issue => getFieldErrorMessage(getIssueCode(issue)) });
}
