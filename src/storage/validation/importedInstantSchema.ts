import { instantSchema } from '../../domain/records/valueSchemas';
import { z } from '../../domain/zod';

/**
 * Accepts any UTC offset and precision, because some JSON tools rewrite instants on saving. The
 * output has the app's own form, in which instants sort as strings.
 */
export const importedInstantSchema = z.iso
  .datetime({ offset: true })
  .transform((instant) => new Date(instant).toISOString())
  .pipe(instantSchema);
