import {
  MAX_BOOKING_DAYS,
  MAX_CARTS_PER_BOOKING,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '@/domain/validation/limits';

export const bookings = {
  title: 'Bookings',
  counts: '{{active}} active · {{upcoming}} upcoming',
  searchPlaceholder: 'Guest, address or cart',
  new: 'New',
  newBooking: 'New booking',
  addBooking: 'Add a booking',
  segments: { upcoming: 'Upcoming', active: 'Active', past: 'Past' },
  status: {
    booked: 'Upcoming',
    active: 'Active',
    completed: 'Completed',
    canceled: 'Canceled',
  },
  carts_one: 'Cart {{numbers}}',
  carts_other: 'Carts {{numbers}}',
  moreCarts: '{{carts}} +{{count}}',
  sections: {
    lateDropoff: 'Drop-off overdue',
    latePickup: 'Pickup overdue',
    pickup: 'Pickup · {{date}}',
  },
  empty: {
    upcoming: {
      title: 'No upcoming bookings',
      message: 'Each booking sends a drop-off and a pickup to Dispatch.',
    },
    active: {
      title: 'No carts are out',
      message: 'A booking moves here when its cart is dropped off.',
    },
    past: {
      title: 'No past bookings',
      message: 'Finished and canceled bookings are kept here.',
    },
  },
  partial: {
    list: 'Showing the bookings saved on this phone.',
    carts: 'Some of these carts may be booked.',
  },
  searchOlder: 'Search older bookings',
  notFound: {
    title: 'This booking is gone',
    message: 'Someone may have just deleted it.',
  },
  form: {
    editTitle: 'Booking',
    stepCount: '{{step}} of {{total}}',
    steps: {
      guest: 'Guest and address',
      schedule: 'Dates and carts',
      summary: 'Check and save',
    },
    review: 'Review booking',
    create: 'Save booking',
    update: 'Save changes',
    arrival: 'For the driver',
    window: 'Window',
    guest: 'Guest',
    gateAndWaiver: 'Gate and waiver',
    noGatePass: 'No gate pass',
    none: 'None',
    evidence: 'Timeline and videos',
    saved: 'Booking saved',
    savedWithoutPosition:
      'We couldn’t find this address on the map, so arrival won’t be marked automatically.',
  },
  fields: {
    guest_name: 'Guest name',
    guest_phone: 'Phone',
    address: 'Rental address',
    town: 'Town',
    gate_pass: 'Gate pass',
    gate_code: 'Gate code',
    waiver_signed: 'Waiver signed',
    notes: 'Notes',
    start_date: 'Drop-off date',
    dropoff_window_start: 'Drop-off window',
    dropoff_window_end: 'Drop-off window',
    end_date: 'Pickup date',
    pickup_window_start: 'Pickup window',
    pickup_window_end: 'Pickup window',
    cart_ids: 'Carts',
  },
  placeholders: {
    guest_name: 'First and last name',
    guest_phone: 'Mobile number',
    address: 'House number and street',
    town: 'Town or beach',
    gate_code: 'Optional',
    notes: 'Where to park, where the outlet is',
  },
  errors: {
    name_required: 'Enter the guest’s name.',
    phone_invalid: 'Enter a phone number with its area code.',
    address_required: 'Enter the rental address.',
    town_required: 'Enter the town.',
    text_too_long: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
    note_too_long: `Use ${MAX_NOTE_LENGTH} characters or fewer.`,
    date_order: 'Pickup can’t be before drop-off.',
    too_many_days: `A booking can last up to ${MAX_BOOKING_DAYS} days.`,
    window_order: '$t(pickers.windowOrder)',
    same_day_order: 'Pickup must come after drop-off.',
    carts_required: 'Choose at least one cart.',
    too_many_carts: `A booking can have up to ${MAX_CARTS_PER_BOOKING} carts.`,
  },
  picker: {
    freeCount: '{{count}} free on these dates',
    checking: 'Checking these dates…',
    seatFilter: 'Seats',
    search: 'Find a cart',
    searchPlaceholder: 'Cart number',
    booked: 'Booked {{dates}}',
    turnover: 'Turnover possible',
    overdue: 'Overdue since {{date}}',
    maintenance: 'Maintenance',
    checkedIn: 'Checked in',
    noCarts: {
      title: 'No carts yet',
      message: 'Add a cart to book it. What you’ve entered stays here.',
      action: 'Add a cart',
    },
  },
  conflict: {
    title_one: 'Cart {{numbers}} is already booked.',
    title_other: 'Carts {{numbers}} are already booked.',
    holder_one: '{{guest}} has it for {{dates}}.',
    holder_other: '{{guest}} has cart {{number}} for {{dates}}.',
    turnoverAllowed: 'The pickup comes before the next drop-off that day.',
    turnoverBlocked:
      'To turn it over the same day, the pickup window must end by the time the drop-off window starts.',
    acceptTurnover: 'Book as same-day turnover',
    change: 'Change dates or carts',
  },
  refusals: {
    booking_canceled: 'This booking was canceled, so it can’t be changed.',
    booking_completed:
      'This rental is over, so its dates and carts can’t change.',
    start_date_locked:
      'A cart is already checked in, so the drop-off date can’t change.',
    cart_checked_in:
      'Cart {{number}} is already checked in, so it can’t be removed.',
    cart_retired: 'Cart {{number}} is no longer in the fleet. Choose another.',
    rental_started:
      'A cart is already checked in. Move the pickup date to end this rental early.',
    stop_finished: 'This stop is already done or canceled.',
    schedule_invalid: `Pickup must come after drop-off, and within ${MAX_BOOKING_DAYS} days.`,
    cart_not_replaceable:
      'This cart was picked up or is no longer on the booking.',
    rental_overdue:
      'This rental has ended. To send another cart, move its pickup to today or later.',
  },
  newerEdit: {
    title: 'This booking just changed',
    message:
      'A newer edit was saved while you had it open, so your changes aren’t saved yet.',
    changedFields: 'Changed: {{fields}}',
    merge: 'Review with my changes',
    discard: 'Discard my changes',
  },
  cancel: {
    action: 'Cancel booking',
    title: 'Cancel this booking?',
    message:
      'The drop-off and pickup for {{guest}} are canceled, and their drivers are told. The booking stays under Past.',
    done: 'Booking canceled',
  },
  delete: {
    action: 'Delete booking',
    title: 'Delete this booking?',
    message:
      'The booking for {{guest}} is removed from every list, along with its drop-off and pickup. This can’t be undone.',
    done: 'Booking deleted',
  },
  keep: 'Keep booking',
  reschedule: {
    title: { dropoff: 'Reschedule drop-off', pickup: 'Reschedule pickup' },
    action: 'Reschedule',
    movesBooking_one: 'The booking’s dates change with it.',
    movesBooking_other:
      'The booking’s dates change with it, for all {{count}} carts.',
    reopens:
      'On a new day, the stop leaves the driver’s route and becomes open.',
    done: 'Stop rescheduled',
  },
  replace: {
    title: 'Replace cart {{number}}',
    beforeCheckIn:
      'The drop-off and pickup for {{guest}} move to the new cart.',
    afterCheckIn:
      'Adds two open stops today: drop off the new cart and pick up this one.',
    choose: 'Choose a cart',
    action: 'Replace with cart {{number}}',
    done: 'Cart replaced',
  },
} as const;
