import { createProjection } from './createProjection';
import { offsetCoordinates } from './distance';

const FRAME = { width: 300, height: 120, padding: 10 };
const ORIGIN = { lat: 33.9, lng: -78.1 };

it('draws a square on the ground as a centered square, north up', () => {
  const northEast = offsetCoordinates(ORIGIN, 1000, 1000);

  const { x, y } = createProjection([ORIGIN, northEast], FRAME)(northEast);

  expect([Math.round(x), Math.round(y)]).toEqual([200, 10]);
});

it('centers a single position', () => {
  expect(createProjection([ORIGIN], FRAME)(ORIGIN)).toEqual({ x: 150, y: 60 });
});
