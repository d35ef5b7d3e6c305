import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';

export interface StaffAlert {
  title: string;
  body?: string;
}

export interface Alerter {
  /** Asks for permission. Called once someone has signed in, when the reason for asking is plain. */
  prepare(): Promise<void>;
  /** Sounds and vibrates. Resolves to whether the system also showed the words. */
  raise(alert: StaffAlert): Promise<boolean>;
}

const CHANNEL = 'service';
const VIBRATION_MS = [0, 200, 100, 200];

export function createAlerter(channelName: string): Alerter {
  return {
    async prepare() {
      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      // Android shows its permission prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
          vibrationPattern: VIBRATION_MS,
        });
      }
      await Notifications.requestPermissionsAsync();
    },

    async raise({ title, body }) {
      Vibration.vibrate(VIBRATION_MS);
      const { granted } = await Notifications.getPermissionsAsync();
      if (granted) {
        await Notifications.scheduleNotificationAsync({
          content: { title, body, sound: true },
          trigger: { channelId: CHANNEL },
        });
      }
      return granted;
    },
  };
}
