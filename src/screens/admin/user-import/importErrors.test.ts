import type { ApiError } from '../../../services/api/apiError';
import type { FieldError } from '../../../services/api/types';
import { formatCellError, formatFileErrors } from './importErrors';

describe('formatFileErrors', () => {
  it.each<[FieldError, string]>([
    [{ field: 'file', code: 'unreadable_file' }, 'CSV UTF-8 or XLSX'],
    [{ field: 'file', code: 'required' }, 'has no users'],
    [
      { field: 'file', code: 'too_many', limit: 10_000 },
      'more than 10,000 rows',
    ],
    [{ field: 'email', code: 'missing_column' }, '“email” column is missing'],
    [
      { field: 'role', code: 'duplicate_column' },
      '“role” column appears more than once',
    ],
  ])('names the cause of %j', (fieldError, expected) => {
    expect(
      formatFileErrors({
        status: 400,
        code: 'validation_failed',
        fieldErrors: [fieldError],
      }),
    ).toEqual([expect.stringContaining(expected)]);
  });

  it.each<[ApiError['code'], number, string]>([
    ['payload_too_large', 413, 'larger than 5 MB'],
    ['last_hr_user', 409, 'no active HR user'],
  ])('names the cause of %s', (code, status, expected) => {
    expect(formatFileErrors({ status, code, fieldErrors: [] })).toEqual([
      expect.stringContaining(expected),
    ]);
  });

  it('returns no message for a network failure', () => {
    expect(
      formatFileErrors({ status: 0, code: 'network', fieldErrors: [] }),
    ).toEqual([]);
  });
});

describe('formatCellError', () => {
  it.each<[FieldError, string]>([
    [{ field: 'displayName', code: 'required' }, 'name: Required'],
    [
      { field: 'email', code: 'duplicate' },
      'email: An earlier row has the same email',
    ],
    [
      { field: 'role', code: 'invalid' },
      'role: Use “hr” or “employee”, or leave it empty',
    ],
  ])('names the column and the cause of %j', (fieldError, expected) => {
    expect(formatCellError(fieldError)).toBe(expected);
  });
});
