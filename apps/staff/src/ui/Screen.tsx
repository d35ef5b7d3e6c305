import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../text/common';
import { IconButton } from './IconButton';
import { Titles } from './Titles';
import { makeStyles } from './theme';
import { size, space } from './tokens';

/** The edge of the window that the tabs cover, whose inset a screen must not add again. */
export const CoveredEdge = createContext<'bottom' | 'left' | null>(null);

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** At the end of the header. */
  actions?: ReactNode;
  /** Fixed under the header. */
  banner?: ReactNode;
  /** Fixed at the bottom, under the thumb. */
  footer?: ReactNode;
  /** Scrolls the children as one column, which stays narrow on a tablet. Without it they fill the screen. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({ title, subtitle, onBack, actions, banner, footer, scroll, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const covered = useContext(CoveredEdge);
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: covered === 'left' ? 0 : insets.left,
    paddingBottom: covered === 'bottom' ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, safeArea]}>
        <View style={[styles.header, !onBack && styles.headerAlone]}>
          {onBack && <IconButton icon={ArrowLeft} label={commonText.back} onPress={onBack} />}
          <Titles role="heading" variant="heading" numberOfLines={1} title={title} subtitle={subtitle} />
          {actions}
        </View>
        {banner}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            style={styles.body}
            contentContainerStyle={[styles.column, styles.scrolled]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? <Footer narrow={scroll}>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The strip that holds the main action of a screen, a pane or a sheet. */
export function Footer({ narrow, children }: { narrow?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={[styles.footerContent, narrow && styles.column]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  headerAlone: { paddingLeft: space.gutter },
  body: { flex: 1, backgroundColor: colors.desk },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  scrolled: { flexGrow: 1, paddingBottom: space.lg },
  footer: { backgroundColor: colors.paper, borderTopWidth: 1, borderColor: colors.rule },
  footerContent: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
}));
