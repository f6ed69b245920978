import { formatVideoDuration, formatVideoSize } from './formatVideo';

it.each([
  [7, '0:07'],
  [60, '1:00'],
  [222, '3:42'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatVideoDuration(durationS)).toBe(expected);
});

it.each([
  [0, '0 MB'],
  [70_000, '0.1 MB'],
  [41_000_000, '41 MB'],
  [500_000_001, '501 MB'],
])('formats %d bytes as %s', (bytes, expected) => {
  expect(formatVideoSize(bytes)).toBe(expected);
});
