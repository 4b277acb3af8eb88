export const corrections = {
  'corrections.noCardYet': 'Neither of them has a card yet.',
} as const;
