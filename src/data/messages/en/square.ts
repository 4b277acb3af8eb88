// The town square, which the whole table sees.
export const square = {
  'square.title': 'Town square',
} as const;
