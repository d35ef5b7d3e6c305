import Ban from 'lucide-react-native/icons/ban';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Settings from 'lucide-react-native/icons/settings';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useRef, useState } from 'react';
import { useLive } from '../../data/useLive';
import { useOnline } from '../../data/useOnline';
import { useKitchenDisplay } from '../../device/useKitchenDisplay';
import { useBack } from '../../navigation/useBack';
import { useStack } from '../../navigation/useStack';
import { useSession } from '../../session/useSession';
import { kitchenText as text } from '../../text/kitchen';
import { NotLoaded } from '../../till/NotLoaded';
import { Button, EmptyState, IconButton, Screen, useTwoPanes } from '../../ui';
import { CardGrid, type CardGridHandle } from './CardGrid';
import { ConnectionLost } from './ConnectionLost';
import { RecallSheet } from './RecallSheet';
import { Totals } from './Totals';
import { UndoBar } from './UndoBar';
import { useBoard } from './useBoard';
import { useKitchenAlerts } from './useKitchenAlerts';
import { PASS, type Station } from './useStation';

export function Display({ station, stations }: { station: Station; stations: readonly Station[] }): ReactElement {
  useKitchenDisplay();
  const stack = useStack();
  const online = useOnline();
  const roomy = useTwoPanes();
  const branchId = useSession().branch.id;
  const stationId = station.id === PASS.id ? undefined : station.id;
  const ofStation = useLive('kds.tickets', stationId ? { stationId } : null);
  const ofPass = useLive('kds.pass', stationId ? null : { branchId });
  const live = stationId ? ofStation : ofPass;
  const { cards, actions, finished } = useBoard(live.data?.tickets);
  const [recalling, setRecalling] = useState(false);
  const grid = useRef<CardGridHandle>(null);
  useKitchenAlerts(live.data?.tickets);
  const withVoids = cards.filter(({ lines }) => lines.some(({ voidedQty }) => voidedQty > 0));
  const [firstWithVoid] = withVoids;

  const named = stationId ? [] : stations;
  const tools = [
    { icon: Undo2, label: text.recall.title, onPress: () => setRecalling(true) },
    { icon: Ban, label: text.soldOut.title, onPress: () => stack.navigate('SoldOut') },
    // A phone has no room for it, and reaches the picker through the settings.
    ...(roomy ? [{ icon: ChefHat, label: text.station.short, onPress: () => stack.navigate('StationPicker') }] : []),
    { icon: Settings, label: text.settings, onPress: () => stack.navigate('Settings') },
  ];

  function body(): ReactElement {
    const board = cards.length > 0 && (
      <>
        <Totals cards={cards}>
          {firstWithVoid && (
            <Button
              kind="danger"
              label={text.unseenVoids(withVoids.length)}
              onPress={() => grid.current?.scrollTo(firstWithVoid)}
            />
          )}
        </Totals>
        <CardGrid ref={grid} cards={cards} named={named} actions={actions} />
      </>
    );
    if (!online) return <ConnectionLost>{board}</ConnectionLost>;
    if (!live.data || live.error) return <NotLoaded remote={live} />;
    return board || <EmptyState icon={ChefHat} title={text.empty} detail={text.emptyDetail} />;
  }

  return (
    <Screen
      title={station.name}
      subtitle={live.data && text.count(cards.length)}
      onBack={useBack()}
      actions={tools.map((tool) =>
        roomy ? <Button key={tool.label} large kind="quiet" {...tool} /> : <IconButton key={tool.label} {...tool} />,
      )}
    >
      {body()}
      {finished && <UndoBar label={finished.label} onUndo={finished.undo} />}
      {recalling && (
        <RecallSheet
          stationId={stationId}
          named={named}
          onClose={() => setRecalling(false)}
          onRecall={(ticket) => {
            setRecalling(false);
            actions.setStatus(ticket, ticket.lines, 'preparing');
          }}
        />
      )}
    </Screen>
  );
}
