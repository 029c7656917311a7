import type { z } from '../../domain/zod';
import { quoteText } from './quoteText';

/** Returns the predicate of a message about the first issue of `error`. */
export function describeSchemaError(error: z.ZodError): string {
  const issue = error.issues[0];
  if (issue?.code === 'unrecognized_keys') {
    return `has the unknown field ${quoteText(issue.keys.join(', '))}`;
  }
  if (issue === undefined || issue.path.length === 0) return 'is missing or damaged';
  return `has a missing or invalid value for ${quoteText(issue.path.join('.'))}`;
}
