import { formatFullAddress } from './formatFullAddress';

const town = 'Oak Island';

it.each(['214 Sandpiper Lane', '12 Oak Island Drive, Unit 4'])(
  'appends the town to %p',
  (address) => {
    expect(formatFullAddress({ address, town })).toBe(`${address}, ${town}`);
  }
);

it.each([
  '214 Sandpiper Lane, Oak Island, NC 28465',
  '214 Sandpiper Lane oak island, NC',
])('does not repeat the town of %p', (address) => {
  expect(formatFullAddress({ address, town })).toBe(address);
});
