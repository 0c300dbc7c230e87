import type { Schemas } from '../../../services/api/types';
import type { Tone } from '../../../themes';

export type ImportStatus = Schemas['ImportRowStatus'];

export const IMPORT_STATUSES: ImportStatus[] = ['new', 'changed', 'invalid'];

export const STATUS_TONES: Record<ImportStatus, Tone> = {
  new: 'accentText',
  changed: 'info',
  invalid: 'error',
};

/** Returns the status to list first. Invalid rows take priority, because they block the import. */
export function getInitialStatus({
  invalidCount,
  newCount,
}: Schemas['ImportResult']): ImportStatus {
  if (invalidCount > 0) {
    return 'invalid';
  }
  return newCount > 0 ? 'new' : 'changed';
}
