import { getDistanceM, moveToward, offsetCoordinates } from './distance';

const ORIGIN = { lat: 33.9, lng: -78.1 };

it('measures a degree of latitude as 111.2 km', () => {
  expect(getDistanceM(ORIGIN, { ...ORIGIN, lat: 34.9 })).toBeCloseTo(
    111_195,
    0
  );
});

it('measures a degree of longitude at 60 degrees north as half of that', () => {
  expect(getDistanceM({ lat: 60, lng: 0 }, { lat: 60, lng: 1 })).toBeCloseTo(
    55_597,
    0
  );
});

it('takes the short way across the antimeridian', () => {
  expect(
    getDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })
  ).toBeCloseTo(111_195, 0);
});

it('offsets by meters on both axes', () => {
  expect(getDistanceM(ORIGIN, offsetCoordinates(ORIGIN, 300, 400))).toBeCloseTo(
    500,
    1
  );
});

it('does not move past the destination', () => {
  const destination = offsetCoordinates(ORIGIN, 100, 0);

  expect(moveToward(ORIGIN, destination, 250)).toEqual(destination);
});
