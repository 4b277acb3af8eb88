// Game Over, and the moments that it tells.
export const over = {
  'over.page.moments': 'Moments',
} as const;
