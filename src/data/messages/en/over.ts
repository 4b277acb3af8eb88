// Game Over, and the moments that it tells.
export const over = {
  'over.title': 'Game Over',
  'over.page.moments': 'Moments',
} as const;
