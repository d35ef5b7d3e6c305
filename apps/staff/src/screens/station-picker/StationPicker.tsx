import Check from 'lucide-react-native/icons/check';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBack } from '../../navigation/useBack';
import { useStack } from '../../navigation/useStack';
import { kitchenText } from '../../text/kitchen';
import { NotLoaded } from '../../till/NotLoaded';
import { EmptyState, Icon, IconButton, makeStyles, Screen, space, Tap, Text } from '../../ui';
import { PASS, useStation } from '../kitchen/useStation';

const text = kitchenText.station;

export function StationPicker({ onChosen }: { onChosen?: () => void }): ReactElement {
  const styles = useStyles();
  const stack = useStack();
  const onBack = useBack();
  const { menu, stations, station: current, choose } = useStation();
  const offered = stations.length > 1 ? [...stations, PASS] : stations;
  return (
    <Screen
      scroll
      title={text.title}
      subtitle={text.hint}
      onBack={onBack}
      actions={
        !onBack && (
          <IconButton icon={Settings} label={kitchenText.settings} onPress={() => stack.navigate('Settings')} />
        )
      }
    >
      {!menu.data && <NotLoaded remote={menu} />}
      {menu.data && stations.length === 0 && <EmptyState icon={ChefHat} title={text.none} detail={text.noneDetail} />}
      {offered.map((station) => (
        <Tap
          key={station.id}
          role="radio"
          aria-label={station.name}
          aria-checked={station === current}
          onPress={() => {
            choose(station);
            onChosen?.();
          }}
          style={[styles.station, station === current && styles.current]}
        >
          <View style={styles.names}>
            <Text variant="figure">{station.name}</Text>
            {station === PASS && <Text tone="pencil">{text.allDetail}</Text>}
          </View>
          {station === current && <Icon icon={Check} size={32} tone="carbon" />}
        </Tap>
      ))}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  station: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  current: { backgroundColor: colors.carbonWash },
  names: { flex: 1 },
}));
