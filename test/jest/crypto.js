// jest-expo's own mock fills in nothing, which would make every id the same.
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes),
}));
