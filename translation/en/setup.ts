export const setup = {
  progress: 'Getting started · {{doneCount}} of {{stepCount}} done',
  title: 'Set up your company',
  message: 'Four short steps to your first delivery',
  doneStep: '{{title}}, done',
  steps: {
    carts: {
      title: 'Add your carts',
      hint: 'One by one, or a range like 101-140',
    },
    truck: { title: 'Add a truck', hint: 'Optional, for daily truck checks' },
    drivers: {
      title: 'Add your drivers',
      hint: 'Each gets an email to set a password',
    },
    booking: {
      title: 'Book your first rental',
      hint: 'Its stops show up in Dispatch',
    },
  },
} as const;
