import { object, string } from 'yup';

import { createFormResolver } from './createFormResolver';

function resolveForm(schema, values) {
  return createFormResolver(schema)(values, undefined, { fields: {} });
}

it('returns the values as the schema transforms them', async () => {
  const schema = object({ name: string().trim() });

  expect(await resolveForm(schema, { name: ' June ' })).toEqual({
    values: { name: 'June' },
    errors: {},
  });
});

it('reports every invalid field under its nested path', async () => {
  const schema = object({
    name: string().max(3, 'text_too_long'),
    window: object({ end: string().required('end_missing') }),
  });

  const { errors } = await resolveForm(schema, { name: 'June', window: {} });

  expect(errors).toMatchObject({
    name: { type: 'max', message: 'text_too_long' },
    window: { end: { message: 'end_missing' } },
  });
});

it("reports only a field's first error", async () => {
  const schema = object({
    code: string().min(4, 'too_short').matches(/^\d+$/, 'not_digits'),
  });

  const { errors } = await resolveForm(schema, { code: 'a' });

  expect(errors.code.message).toBe('too_short');
});
