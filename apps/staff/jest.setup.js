jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// It registers for push messages as it loads. Tests hear alerts through their own Alerter.
jest.mock('expo-notifications', () => ({}));

// WatermelonDB announces every database that it opens.
require('@nozbe/watermelondb/utils/common/logger').default.silence();
