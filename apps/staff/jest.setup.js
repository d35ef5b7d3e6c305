jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// It registers for push messages as it loads. Tests hear alerts through their own Alerter.
jest.mock('expo-notifications', () => ({}));

// WatermelonDB announces every database that it opens.
require('@nozbe/watermelondb/utils/common/logger').default.silence();

// Outside production it also sets a 1.5 s timer for each write that has to wait, and never clears it, which kept
// Jest's workers from exiting.
const startTimer = setTimeout;
globalThis.setTimeout = Object.assign((...args) => startTimer(...args).unref(), startTimer);
