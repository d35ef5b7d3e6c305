import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { commonText } from '../text/common';
import { Button } from './Button';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { space } from './tokens';

interface EmptyProps {
  icon: Glyph;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, detail, action }: EmptyProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon icon={icon} size={40} tone="pencil" />
      <Text variant="title" center style={styles.text}>
        {title}
      </Text>
      {detail ? (
        <Text tone="pencil" center style={styles.text}>
          {detail}
        </Text>
      ) : null}
      {action && <Button kind="secondary" {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={commonText.loading} size="large" color={colors.carbon} />
    </View>
  );
}

export function ErrorState({ message, onRetry }: { message: string; onRetry?: () => void }): ReactElement {
  return (
    <EmptyState
      icon={CircleAlert}
      title={commonText.loadFailed}
      detail={message}
      action={onRetry && { label: commonText.retry, onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  text: { maxWidth: 360 },
  action: { marginTop: space.sm },
});
