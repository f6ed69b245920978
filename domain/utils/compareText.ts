/** Orders by code unit, which suits ids, dates, times and instants. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
