import { parseCartNumbers, parseSingleCartNumber } from './parseCartNumbers';

describe('parseCartNumbers', () => {
  it.each([
    '101-103',
    '101 - 103',
    '101–103',
    '101--103',
    '101 to 103',
    '101to103',
    '101..103',
    '#101-#103',
    'Carts 101 through 103',
    '101, 102 and 103.',
    '101 102 103',
    '101\r\n102\r\n103\r\n',
    '101-102, 102-103,',
  ])('expands %j', (text) => {
    expect(parseCartNumbers(text)).toEqual({
      ok: true,
      numbers: ['101', '102', '103'],
    });
  });

  it.each([
    ['A9-A10', ['A9', 'A10']],
    ['A-1 to A-2', ['A-1', 'A-2']],
    ['GC 1-2', ['GC 1', 'GC 2']],
    ['009-010', ['009', '010']],
    ['A-12', ['A-12']],
    ['12B 14', ['12B', '14']],
  ])('keeps the letters and leading zeros of %j', (text, numbers) => {
    expect(parseCartNumbers(text)).toEqual({ ok: true, numbers });
  });

  it.each([
    [' , ', 'number_required'],
    ['140-101', 'range_invalid'],
    ['A1-B4', 'range_invalid'],
    ['101-', 'number_invalid'],
    ['1-2-3', 'number_invalid'],
    ['12345678901', 'number_invalid'],
    ['1-999999999999', 'too_many_carts'],
    ['1-150, 201-300', 'too_many_carts'],
  ])('refuses %j with %s', (text, code) => {
    expect(parseCartNumbers(text)).toEqual({ ok: false, code });
  });
});

it('does not expand a range in parseSingleCartNumber', () => {
  expect(parseSingleCartNumber('#23-14')).toEqual({
    ok: true,
    numbers: ['23-14'],
  });
});
