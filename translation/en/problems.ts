export const problems = {
  title: 'Problems',
  count: '{{count}} to resolve',
  empty: {
    title: 'No problems',
    message:
      'Damage, wrong carts and stops that drivers can’t complete show up here.',
  },
  unknown: {
    driver: 'A driver',
    guest: 'the guest',
    otherGuest: 'another guest',
    truck: 'A truck',
  },
  planned: { dropoff: 'Drop-off planned for', pickup: 'Pickup planned for' },
  note: '“{{note}}”',
  stop_blocked: {
    title: 'Cart {{cart}}: {{reason}}',
    message: '{{driver}} couldn’t complete this stop.',
  },
  cart_problem: {
    title: 'Cart {{cart}}: {{problems}}',
    noteTitle: 'A note about cart {{cart}}',
    message: '{{driver}} reported this at a stop.',
  },
  cart_delivered_elsewhere: {
    title: 'Cart {{cart}} went to another guest',
    message:
      '{{driver}} dropped it off for {{otherGuest}}, but it’s booked for {{guest}}.',
  },
  cart_left_behind: {
    title: 'Cart {{plannedCart}} was left behind',
    message: '{{driver}} picked up cart {{cart}} from {{guest}} instead.',
  },
  cart_collected_elsewhere: {
    title: 'Cart {{cart}} was picked up by mistake',
    message:
      '{{driver}} collected it at the pickup for {{otherGuest}}, but it’s rented to {{guest}}. If they still need one, choose another cart first, then close this cart’s pickup.',
  },
  delivered_after_cancel: {
    title: 'Cart {{cart}} went out after a cancellation',
    message:
      '{{driver}} made a drop-off that was canceled, so the cart has to be picked up.',
  },
  delivered_early: {
    title: 'Cart {{cart}} went out early',
    message:
      '{{driver}} dropped it off before the rental’s first day. Nobody else can book it for the days in between.',
  },
  truck_problem: {
    title: '{{truck}}: {{problems}}',
    noteTitle: 'A note about {{truck}}',
    message: '{{driver}} reported this in a truck check.',
  },
  shift_flagged: {
    title: 'Check {{driver}}’s hours',
    second_clock_in:
      'A second phone clocked in, which ended the earlier shift.',
    too_long:
      'The shift reached 16 hours. A clock-out may have been forgotten.',
    deactivated:
      'The shift was still open when they were deactivated or given another role.',
  },
  since: {
    stopDone: 'Stop is done now',
    stopCanceled: 'Stop was canceled',
    maintenance: 'Cart is out of service',
    cartBack: 'Cart is accounted for',
    cartReleased: 'This booking no longer has the cart',
  },
  fixes: {
    watch_video: 'Watch video',
    review_shift: 'Review shift',
    call_guest: 'Call guest',
    call_driver: 'Call driver',
    edit_address: 'Fix the address',
    reschedule: 'Reschedule',
    assign: 'Send a driver',
    close_pickup: 'Close the pickup',
    replace_cart: 'Choose another cart',
    set_maintenance: 'Take cart out of service',
    recover_cart: 'Cart is back',
    reopen_pickup: 'Reopen the pickup',
    resolve: 'Mark resolved',
  },
  done: {
    resolveAlert: 'Problem resolved',
    reopenPickup: 'Pickup is open again for today',
  },
  refusals: {
    cart_not_collected:
      'The cart is still out. Reopen the pickup, or mark it as back.',
    cart_already_collected: 'That cart is already back.',
  },
} as const;
