import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { i18n } from '../../../i18n';
import { limits } from '../../../services/api/limits.gen';
import { shortTextSchema } from '../../../utils/fieldSchemas';

/** Parses typed text as an integer within `range`. */
function createIntegerSchema(range: { minimum: number; maximum: number }) {
  return z
    .string()
    .trim()
    .refine(
      text =>
        /^\d+$/.test(text) &&
        Number(text) >= range.minimum &&
        Number(text) <= range.maximum,
      { error: () => i18n.t('admin.rooms.outOfRange', { ...range }) },
    )
    .transform(Number);
}

export const roomSchema = z.object({
  name: shortTextSchema,
  capacity: createIntegerSchema(limits.Capacity),
  slotMinutes: createIntegerSchema(limits.SlotMinutes),
});

export type RoomValues = z.output<typeof roomSchema>;
export type RoomFormControl = Control<
  z.input<typeof roomSchema>,
  unknown,
  RoomValues
>;
