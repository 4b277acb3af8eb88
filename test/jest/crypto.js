let mockTest;
let mockDraws = 0;

/** A test gets the same ids and shuffles in every run, whichever tests ran before it. */
function mockRandomValues(bytes) {
  const name = globalThis.expect?.getState().currentTestName;
  if (name !== mockTest) [mockTest, mockDraws] = [name, 0];
  const hash = require('node:crypto').createHash('shake128', { outputLength: bytes.length });
  bytes.set(hash.update(`${process.env.SEED ?? 1} ${name} ${mockDraws++}`).digest());
  return bytes;
}

// jest-expo's own mock fills in nothing, which would make every id and digest the same.
jest.mock('expo-crypto', () => ({
  getRandomValues: mockRandomValues,
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm, bytes) =>
    Uint8Array.from(require('node:crypto').createHash(algorithm).update(bytes).digest()).buffer,
}));
