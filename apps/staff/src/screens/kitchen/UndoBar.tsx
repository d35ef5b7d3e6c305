import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonText } from '../../text/common';
import { kitchenText } from '../../text/kitchen';
import { Button, makeStyles, radius, space, Text } from '../../ui';

/** Not the app's toast, which the alert for a new order would replace before the five seconds are up. */
export function UndoBar({ label, onUndo }: { label: string; onUndo: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stage}>
      <View role="status" aria-live="polite" style={styles.bar}>
        <Text variant="heading" tone="ready" numberOfLines={1} style={styles.message}>
          {kitchenText.finished(label)}
        </Text>
        <Button large icon={Undo2} label={commonText.undo} onPress={onUndo} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.sm,
    paddingLeft: space.gutter,
    backgroundColor: colors.readyWash,
    borderWidth: 1,
    borderColor: colors.ready,
    borderRadius: radius.corner,
  },
  message: { flexShrink: 1 },
}));
