import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface TouchSensorProps {
  onTouch: () => void;
  children: ReactNode;
}

/** Reports every touch on its children, sheets included, without taking it from them. */
export function TouchSensor({ onTouch, children }: TouchSensorProps): ReactElement {
  return (
    <View style={styles.fill} onTouchStart={onTouch}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
