/** `npm test` runs a slice of each long test, and `PROOF=full` all of it. */
export const sized = <T>(sizes: { quick: T; full: T }) =>
  sizes[process.env.PROOF === 'full' ? 'full' : 'quick'];
