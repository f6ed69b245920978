import { string } from 'yup';

/** A document id. The pattern excludes `/`, which would address another path. */
export const idSchema = string()
  .required()
  .matches(/^[A-Za-z0-9][\w-]{0,199}$/);
