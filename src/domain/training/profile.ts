import { z } from 'zod';

import { WEIGHT_UNITS } from './weight';

export const profileSchema = z.object({
  /** Body weight. Null until the user enters it. */
  weightKg: z.number().positive().nullable(),
  units: z.enum(WEIGHT_UNITS),
  /** Null until the first edit, so that defaults never win a merge. */
  updatedAt: z.iso.datetime().nullable(),
});

export type Profile = z.infer<typeof profileSchema>;
