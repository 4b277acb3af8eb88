// jest-expo's own mock fills in nothing, which would make every id and digest the same.
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes),
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm, bytes) =>
    Uint8Array.from(require('node:crypto').createHash(algorithm).update(bytes).digest()).buffer,
}));
