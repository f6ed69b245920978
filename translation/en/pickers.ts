export const pickers = {
  windowStart: 'From',
  windowEnd: 'Until',
  customWindow: 'Or set your own',
  windowOrder: 'The window must end after it starts.',
} as const;
