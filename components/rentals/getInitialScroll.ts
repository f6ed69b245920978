interface InitialScroll {
  offset: number;
  /** The space below the last row that makes `offset` reachable. */
  bottomPadding: number;
}

function sumHeights(heights: readonly number[]): number {
  return heights.reduce((total, height) => total + height, 0);
}

/**
 * Returns a scroll position at the top of a row: the one at `targetIndex`, or
 * the earliest one from which all remaining rows fit in `viewportHeight`.
 */
export function getInitialScroll(
  rowHeights: readonly number[],
  targetIndex: number,
  viewportHeight: number
): InitialScroll {
  const firstIndex = rowHeights.findIndex(
    (_, index) =>
      index >= targetIndex ||
      sumHeights(rowHeights.slice(index)) <= viewportHeight
  );
  return {
    offset: sumHeights(rowHeights.slice(0, firstIndex)),
    bottomPadding: Math.max(
      0,
      viewportHeight - sumHeights(rowHeights.slice(firstIndex))
    ),
  };
}
