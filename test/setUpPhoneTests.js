// react-native-screens mounts React Native's LogBox in each iOS modal, which updates outside `act`.
jest.mock('react-native/Libraries/LogBox/LogBoxNotificationContainer', () => ({
  __esModule: true,
  default: () => null,
}));
