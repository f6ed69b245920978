import { memberDetailsSchema } from './memberSchemas';

function validateDetails(fields) {
  return memberDetailsSchema.validateSync({
    full_name: 'Theo Banks',
    phone: '',
    email: 'theo@example.com',
    role: 'driver',
    ...fields,
  });
}

it.each([
  ['full_name', '  José \n O’Neil ', 'José O’Neil'],
  ['phone', '910.555.0142', '+19105550142'],
  ['phone', '\u202a+1 (910) 555-0142\u202c', '+19105550142'],
  ['phone', '  ', ''],
  ['email', ' Theo+Carts@Example.COM ', 'theo+carts@example.com'],
  ['email', '\u202atheo@example.com\u202c', 'theo@example.com'],
])('normalizes %s %j to %j', (field, text, expectedValue) => {
  expect(validateDetails({ [field]: text })[field]).toBe(expectedValue);
});

it.each([
  ['name_required', { full_name: ' ' }],
  ['text_too_long', { full_name: 'a'.repeat(201) }],
  ['phone_invalid', { phone: '555-01' }],
  ['phone_invalid', { phone: 'none' }],
  ['email_invalid', { email: '' }],
  ['email_invalid', { email: 'theo@example' }],
  ['email_invalid', { email: 'theo banks@example.com' }],
  ['role must be one of', { role: 'admin' }],
])('throws %s for invalid input %#', (message, fields) => {
  expect(() => validateDetails(fields)).toThrow(message);
});
