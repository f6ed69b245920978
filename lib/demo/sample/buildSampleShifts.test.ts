import { summarizeShift } from '@/domain/shifts/shiftSummary';
import { isShiftOutdated } from '@/domain/shifts/writeShift';
import { MAX_POINTS_PER_BATCH } from '@/domain/validation/limits';
import { NOW } from '@/test/builders';

import { buildSampleCompany } from './buildSampleCompany';
import { SAMPLE_COMPANY } from './sampleTeam';

describe.each([
  NOW,
  '2027-07-10T04:00:00.000Z',
  '2027-07-10T04:07:00.000Z',
  '2027-11-08T04:59:00.000Z',
])('at %s', (instant) => {
  const now = new Date(instant);
  const { shifts, points } = buildSampleCompany(now);

  it('has no flagged shift or incomplete mileage', () => {
    const summaries = shifts.map((shift) =>
      summarizeShift(shift, now, SAMPLE_COMPANY.timezone)
    );

    expect(
      summaries.filter(
        ({ flag, isMileageIncomplete }) => flag || isMileageIncomplete
      )
    ).toEqual([]);
  });

  it('leaves the shifts trigger nothing to write', () => {
    expect(shifts.filter((shift) => isShiftOutdated(shift, now))).toEqual([]);
  });

  it('keeps each batch within the limit', () => {
    expect(
      Math.max(...points.map((batch) => batch.points.length))
    ).toBeLessThanOrEqual(MAX_POINTS_PER_BATCH);
  });
});
