import { adjustSchedule, createBookingDefaults } from './bookingDefaults';
import { getStopSchedule } from './bookingSchedule';

const defaults = createBookingDefaults({ date: '2027-07-10', time: '09:41' });

function changeDate(type, date) {
  return adjustSchedule(defaults, type, {
    ...getStopSchedule(defaults, type),
    date,
  });
}

it("starts tomorrow once today's drop-off window has passed", () => {
  expect(
    createBookingDefaults({ date: '2027-07-10', time: '16:00' })
  ).toMatchObject({ start_date: '2027-07-11', end_date: '2027-07-18' });
});

it('keeps the pickup date while the drop-off stays before it', () => {
  expect(changeDate('dropoff', '2027-07-12').end_date).toBe('2027-07-17');
});

it('keeps the duration when the drop-off moves past the pickup', () => {
  expect(changeDate('dropoff', '2027-08-07').end_date).toBe('2027-08-14');
});

it('moves the pickup window of a one-day rental after the drop-off', () => {
  expect(changeDate('pickup', '2027-07-10')).toMatchObject({
    pickup_window_start: '16:00',
    pickup_window_end: '18:00',
  });
});
