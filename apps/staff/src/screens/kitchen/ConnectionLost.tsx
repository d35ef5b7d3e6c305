import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { kitchenText } from '../../text/kitchen';
import { Button, Icon, space, Text } from '../../ui';
import { ticketHeaders } from '../../ui/tokens';

const text = kitchenText.lost;
const { backgroundColor, color } = ticketHeaders.red;

/** Takes the whole display, since a quiet screen looks like a quiet night. The last cards, if any, are one tap away. */
export function ConnectionLost({ children }: { children?: ReactNode }): ReactElement {
  const [showingCards, setShowingCards] = useState(false);
  if (showingCards) {
    return (
      <View style={styles.frame}>
        <Text role="alert" variant="heading" center style={styles.strip}>
          {text.title}. {text.detail}
        </Text>
        <View style={styles.cards}>{children}</View>
      </View>
    );
  }
  return (
    <View role="alert" style={styles.notice}>
      <Icon icon={WifiOff} size={72} />
      <Text variant="figure" center style={styles.title}>
        {text.title}
      </Text>
      <Text variant="heading" center style={styles.words}>
        {text.detail}
      </Text>
      <Text variant="kitchen" center style={styles.words}>
        {text.reconnecting}
      </Text>
      {children ? <Button large kind="secondary" label={text.showCards} onPress={() => setShowingCards(true)} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gutter,
    padding: space.lg,
    backgroundColor,
  },
  title: { color, fontSize: 48, lineHeight: 56 },
  words: { color, maxWidth: 560 },
  frame: { flex: 1, borderWidth: space.sm, borderColor: backgroundColor },
  strip: { color, backgroundColor, paddingBottom: space.sm },
  cards: { flex: 1 },
});
