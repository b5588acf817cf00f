import { z } from 'zod';
import { AppError } from './AppError';

// The messages are translation keys. Length is counted in characters, of which some Chinese ones are
// two UTF-16 units.
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .refine(
      (text) => text.length <= maxLength * 2 && [...text].length <= maxLength,
      'common.validation.tooLong',
    );
}

export function createRequiredTextSchema(maxLength) {
  return createTextSchema(maxLength).refine((text) => text !== '', 'common.validation.required');
}

/** Applies a form's schema again where the value is stored. */
export function parseInput(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new AppError('common.invalidInput', `Invalid input "${path.join('.')}": ${message}`);
}
