import Ban from 'lucide-react-native/icons/ban';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import { useStack } from '../../navigation/useStack';
import { useCan } from '../../session/useCan';
import { kitchenText as text } from '../../text/kitchen';
import { Row, Section } from '../../ui';
import { useStation } from './useStation';

/** The kitchen's part of Settings, for cooks and managers. */
export function KitchenLinks(): ReactElement | null {
  const stack = useStack();
  const { station } = useStation();
  if (!useCan('cook')) return null;
  return (
    <Section title={text.section}>
      <Row
        chevron
        icon={Monitor}
        title={text.title}
        onPress={() => stack.navigate('Kitchen', undefined, { pop: true })}
      />
      <Row
        chevron
        icon={ChefHat}
        title={text.station.short}
        subtitle={station?.name ?? text.station.unchosen}
        onPress={() => stack.navigate('StationPicker')}
      />
      <Row chevron icon={Ban} title={text.soldOut.title} onPress={() => stack.navigate('SoldOut')} />
    </Section>
  );
}
