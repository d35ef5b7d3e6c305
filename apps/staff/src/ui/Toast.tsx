import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../text/common';
import { Tap } from './Tap';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, size, space } from './tokens';

const SHOWN_MS = 5000;
const ABOVE_FOOTER = 92;

interface Toast {
  message: string;
  tone?: 'danger';
  onUndo?: () => void;
}

const ShowToast = createContext<(toast: Toast) => void>(() => {
  throw new Error('useToast needs a ToastProvider');
});

/** Shows a message for five seconds, in place of the one before. A sheet covers it, so a sheet uses a Banner. */
export function useToast(): (toast: Toast) => void {
  return useContext(ShowToast);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowToast value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDone={() => setToast(null)} />}
    </ShowToast>
  );
}

function ToastView({ toast, onDone }: { toast: Toast; onDone: () => void }): ReactElement {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + ABOVE_FOOTER;
  const { message, tone, onUndo } = toast;
  const undo = (): void => {
    onDone();
    onUndo?.();
  };
  return (
    <View style={[styles.stage, { bottom }]}>
      <View
        role={tone ? 'alert' : 'status'}
        aria-live="polite"
        style={[styles.toast, tone && styles.danger, !onUndo && styles.untouchable]}
      >
        <Text tone="paper" style={styles.message}>
          {message}
        </Text>
        {onUndo && (
          <Tap onPress={undo} style={styles.undo}>
            <Text variant="title" tone="paper">
              {commonText.undo}
            </Text>
          </Tap>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.ink,
    // The kitchen's screens are dark on a light device too.
    borderWidth: 1,
    borderColor: colors.paper,
    borderRadius: radius.corner,
  },
  untouchable: { pointerEvents: 'none' },
  danger: { backgroundColor: colors.danger },
  message: { flexShrink: 1, paddingHorizontal: space.gutter, paddingVertical: space.md },
  undo: {
    minHeight: size.row,
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    borderLeftWidth: 1,
    borderColor: colors.edge,
  },
}));
