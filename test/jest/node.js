jest.mock('react-native-toast-message', () => ({ __esModule: true, default: { show: jest.fn() } }));
