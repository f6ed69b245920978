import { offsetCoordinates } from '@/domain/geo/distance';
import { buildCart } from '@/test/builders';

import { getMostCommonStatus, groupCartsByPosition } from './cartPositions';

function countGroups(...northOffsetsM) {
  const carts = northOffsetsM.map((northM, index) => {
    const { lat, lng } = offsetCoordinates({ lat: 33.9, lng: -78 }, northM, 0);
    return buildCart({ number: String(index), last_lat: lat, last_lng: lng });
  });
  return groupCartsByPosition(carts).length;
}

it('groups the carts within 15 m north and south of the first', () => {
  expect(countGroups(0, 14.9, -14.9)).toBe(1);
});

it('separates carts that are over 15 m apart', () => {
  expect(countGroups(0, 15.1, -15.1)).toBe(3);
});

it('returns the most common status of a group', () => {
  const carts = ['rented', 'available', 'available', 'maintenance'].map(
    (status) => buildCart({ status })
  );

  expect(getMostCommonStatus(carts)).toBe('available');
});
