import { createCompanyQuery } from '@/domain/database/query';

import { getRequiredIndex } from './getRequiredIndex';

function getIndexFields(filters, options) {
  const index = getRequiredIndex(
    createCompanyQuery('bookings', 'company-1', filters, options)
  );
  return index?.fields.map((field) => Object.values(field).join(' '));
}

it('requires no index for equality filters alone', () => {
  expect(getIndexFields([['status', 'in', ['booked']]])).toBeUndefined();
});

it('lists a range field once, after the equality fields', () => {
  expect(
    getIndexFields([
      ['end_date', '>=', 'a'],
      ['end_date', '<=', 'b'],
      ['status', '==', 'booked'],
    ])
  ).toEqual(['company_id ASCENDING', 'status ASCENDING', 'end_date ASCENDING']);
});

it('lists several range fields alphabetically', () => {
  expect(
    getIndexFields([
      ['start_date', '<=', 'b'],
      ['end_date', '>=', 'a'],
    ])
  ).toEqual([
    'company_id ASCENDING',
    'end_date ASCENDING',
    'start_date ASCENDING',
  ]);
});

it('combines an array filter with a descending order', () => {
  expect(
    getIndexFields([['cart_ids', 'array-contains', 'cart-42']], {
      orderBy: ['start_date', 'desc'],
    })
  ).toEqual([
    'company_id ASCENDING',
    'cart_ids CONTAINS',
    'start_date DESCENDING',
  ]);
});
