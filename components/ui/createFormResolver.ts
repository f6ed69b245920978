import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import { type Schema, ValidationError } from 'yup';

/**
 * Validates a form with `schema`, and reports each field's first error.
 *
 * Metro resolves `@hookform/resolvers/yup` to its CommonJS build, which puts a
 * second copy of react-hook-form in the bundle.
 */
export function createFormResolver<Values extends FieldValues>(
  schema: Schema<Values>
): Resolver<Values> {
  return async (input, _context, options) => {
    try {
      const values = await schema.validate(input, { abortEarly: false });
      return { values, errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const errorsByPath: Record<string, FieldError> = {};
      for (const { path = '', type = '', message } of error.inner) {
        errorsByPath[path] ??= { type, message };
      }
      return { values: {}, errors: toNestErrors(errorsByPath, options) };
    }
  };
}
