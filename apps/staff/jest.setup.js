jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// WatermelonDB announces every database that it opens.
require('@nozbe/watermelondb/utils/common/logger').default.silence();
