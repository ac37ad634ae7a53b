import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Validates a form without nested fields, and reports the first issue of each field.
 * `@hookform/resolvers` is not used because Metro resolves it to a second copy of react-hook-form.
 */
export function createFormResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const entries = result.error.issues.map(({ path, code, message }) => [path[0], { type: code, message }]);
    return { values: {}, errors: Object.fromEntries(entries.reverse()) as FieldErrors<Values> };
  };
}
