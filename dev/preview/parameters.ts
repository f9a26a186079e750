import * as z from 'zod';

import { FIXTURE_NAMES } from '../fixtures/namedFixtures';

const count = z.coerce.number().int().nonnegative();
const flag = z.stringbool().default(false);

const previewParametersSchema = z.object({
  pieceCount: count.optional(),
  seed: count.default(1),
  fixture: z.enum(FIXTURE_NAMES).optional(),
  storage: z.enum(['unreadable', 'newer']).optional(),
  failWrites: flag,
  failFiles: flag,
  failRender: flag,
  stallAfterPhotos: count.optional(),
  reminderDelaySeconds: count.default(0),
  notifications: z.enum(['granted', 'denied', 'undetermined']).default('granted'),
  camera: z.enum(['granted', 'denied']).default('granted'),
  insets: flag,
  fontScale: z.coerce.number().positive().optional(),
});

export type PreviewParameters = z.infer<typeof previewParametersSchema>;

/** Ignores unknown parameters, which belong to the route. */
export function parsePreviewParameters(queryString: string): PreviewParameters {
  const values = Object.fromEntries(new URLSearchParams(queryString));
  const result = previewParametersSchema.safeParse(values);
  if (result.success) return result.data;
  throw new Error(`Invalid preview parameter: ${z.prettifyError(result.error)}`);
}
