export const SEED = Number(process.env.SEED ?? 1);

/** Runs in the page. Gives the app the same decks, shuffles and ids in every run, and new ones after a restart. */
export function seedEntropy(seed: number) {
  if (location.protocol !== 'http:') return;
  const launches = Number(sessionStorage.getItem('launches')) + 1;
  sessionStorage.setItem('launches', String(launches));
  let state = Math.imul(seed * 1000 + launches, 0x9e3779b1);

  crypto.getRandomValues = (array) => {
    const bytes = new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
    for (const at of bytes.keys()) {
      state = Math.imul(state, 1_664_525) + 1_013_904_223;
      bytes[at] = state >>> 24;
    }
    return array;
  };
}
