import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useCallback } from 'react';
import { Dimensions } from 'react-native';

const TABLET_SHORT_SIDE = 600;
const TAG = 'kitchen-display';

/** While its screen is in front: keeps the display on, and holds a tablet in landscape. */
export function useKitchenDisplay(): void {
  useFocusEffect(
    useCallback(() => {
      const { width, height } = Dimensions.get('screen');
      const isTablet = Math.min(width, height) >= TABLET_SHORT_SIDE;
      // The system may decline either request; the display works without them.
      void Promise.allSettled([activateKeepAwakeAsync(TAG), isTablet && lockAsync(OrientationLock.LANDSCAPE)]);
      return () => void Promise.allSettled([deactivateKeepAwake(TAG), isTablet && unlockAsync()]);
    }, []),
  );
}
