import { getInitialScroll } from './getInitialScroll';

const ROW_HEIGHTS = [100, 100, 100, 300];

it('starts at the target row when the rows after it fill the viewport', () => {
  expect(getInitialScroll(ROW_HEIGHTS, 1, 450)).toEqual({
    offset: 100,
    bottomPadding: 0,
  });
});

it('starts at the top of the earliest row that fits above the last one', () => {
  expect(getInitialScroll(ROW_HEIGHTS, 3, 450)).toEqual({
    offset: 200,
    bottomPadding: 50,
  });
});

it('starts at the first row when there is no target', () => {
  expect(getInitialScroll(ROW_HEIGHTS, -1, 450).offset).toBe(0);
});
