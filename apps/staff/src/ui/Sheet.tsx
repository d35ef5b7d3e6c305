import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../text/common';
import { IconButton } from './IconButton';
import { Footer } from './Screen';
import { Titles } from './Titles';
import { makeStyles } from './theme';
import { radius, space } from './tokens';
import { useTwoPanes } from './useTwoPanes';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Gutters and gaps for a form. Rows go edge to edge without it. */
  padded?: boolean;
  children?: ReactNode;
}

/**
 * A choice on top of the screen, open for as long as it is mounted: from the bottom on a phone, centred on a tablet.
 * It does not animate, because iOS drops a modal that is presented while another is still leaving.
 */
export function Sheet({ title, subtitle, onClose, footer, padded, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const centred = useTwoPanes();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.stage, centred && styles.stageCentred, { paddingTop: insets.top + space.lg }]}>
          <View style={[styles.sheet, centred ? styles.sheetCentred : { paddingBottom: insets.bottom }]}>
            <View style={styles.header}>
              <Titles role="heading" aria-level={2} variant="title" title={title} subtitle={subtitle} />
              <IconButton icon={X} label={commonText.close} onPress={onClose} />
            </View>
            <ScrollView
              tabIndex={0}
              style={styles.body}
              contentContainerStyle={padded && styles.padded}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
            {footer ? <Footer>{footer}</Footer> : null}
          </View>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  stageCentred: { justifyContent: 'center', paddingBottom: space.lg },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.paper,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  sheetCentred: { borderRadius: radius.sheet, borderWidth: 1, borderColor: colors.rule },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  body: { flexGrow: 0 },
  padded: { padding: space.gutter, gap: space.gutter },
}));
