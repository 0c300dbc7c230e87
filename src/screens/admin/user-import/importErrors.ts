import { i18n } from '../../../i18n';
import { formatFieldError } from '../../../i18n/errorMessages';
import type { ApiError } from '../../../services/api/apiError';
import type { FieldError } from '../../../services/api/types';

/** Returns a message for each reason that the server refused a whole file, and none for other errors. */
export function formatFileErrors(error: ApiError): string[] {
  switch (error.code) {
    case 'payload_too_large':
      return [i18n.t('admin.import.fileErrors.tooLarge')];
    case 'last_hr_user':
      return [i18n.t('admin.import.fileErrors.lastHrUser')];
    default:
      return error.fieldErrors.map(formatFileFieldError);
  }
}

function formatFileFieldError({ field, code, limit }: FieldError): string {
  switch (code) {
    case 'missing_column':
      return i18n.t('admin.import.fileErrors.missingColumn', { column: field });
    case 'duplicate_column':
      return i18n.t('admin.import.fileErrors.duplicateColumn', {
        column: field,
      });
    case 'required':
      return i18n.t('admin.import.fileErrors.noRows');
    case 'too_many':
      return i18n.t('admin.import.fileErrors.tooManyRows', { limit });
    default:
      return formatFieldError({ code, limit });
  }
}

/** Returns the message of an invalid cell, which starts with its column's name in the file. */
export function formatCellError(error: FieldError): string {
  const column = error.field === 'displayName' ? 'name' : error.field;
  return `${column}: ${formatCellErrorCause(error)}`;
}

function formatCellErrorCause(error: FieldError): string {
  if (error.field === 'role') {
    return i18n.t('admin.import.cellErrors.role');
  }
  if (error.code === 'duplicate' || error.code === 'invalid') {
    return i18n.t(`admin.import.cellErrors.${error.code}`);
  }
  return formatFieldError(error);
}
