import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tabText } from '../text/navigation';
import { CountBadge, Icon, makeStyles, space, Tap, Text } from '../ui';
import type { Tab } from './screens';

interface Props {
  tabs: readonly Tab[];
  current: number;
  rail: boolean;
  onSelect: (tab: Tab) => void;
}

export function TabBar({ tabs, current, rail, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[
        rail ? [styles.rail, { paddingTop: top }] : [styles.bar, { paddingRight: right }],
        { paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      {tabs.map((tab, index) => (
        <TabButton key={tab.name} tab={tab} rail={rail} selected={index === current} onPress={() => onSelect(tab)} />
      ))}
    </View>
  );
}

interface ButtonProps {
  tab: Tab;
  rail: boolean;
  selected: boolean;
  onPress: () => void;
}

function TabButton({ tab: { name, icon, useCount = () => 0 }, rail, selected, onPress }: ButtonProps): ReactElement {
  const styles = useStyles();
  const count = useCount();
  const label = tabText[name];
  const tone = selected ? 'carbon' : 'pencil';
  return (
    <Tap
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? tabText.withCount(label, count) : label}
      onPress={onPress}
      style={[styles.tab, rail ? styles.inRail : styles.inBar, selected && styles.selected]}
    >
      <View>
        <Icon icon={icon} size={24} tone={tone} />
        <View style={styles.count}>
          <CountBadge count={count} tone="danger" />
        </View>
      </View>
      <Text variant="caption" tone={tone} bold={selected} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.paper, borderTopWidth: 1, borderColor: colors.rule },
  rail: { backgroundColor: colors.paper, borderRightWidth: 1, borderColor: colors.rule },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2, borderColor: 'transparent' },
  inBar: { flex: 1, minHeight: 60, borderTopWidth: 3 },
  inRail: { width: 88, minHeight: 76, borderLeftWidth: 3 },
  selected: { borderColor: colors.carbon, backgroundColor: colors.carbonWash },
  count: { position: 'absolute', top: -space.sm, left: 22 },
}));
