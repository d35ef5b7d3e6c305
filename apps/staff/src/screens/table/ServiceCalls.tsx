import type { Visit } from '@garson/contract';
import { unitsOf } from '@garson/domain';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import type { ReactElement } from 'react';
import { coursesOf } from '../../cart/cart';
import { useOnline } from '../../data/useOnline';
import { useJustMoved } from '../../guests/useJustMoved';
import { useStack } from '../../navigation/useStack';
import { dishList } from '../../text/dishes';
import { floorText } from '../../text/floor';
import { tableText } from '../../text/table';
import { Banner, useToast } from '../../ui';
import { awaitsServing, unvoidedLines } from './lineState';
import { useTableCommand } from './useTableCommand';

/** What the party is waiting for its waiter to do: carry ready food, or fire a held course. */
export function ServiceCalls({ visit }: { visit: Visit }): ReactElement {
  const disabled = !useOnline();
  const serve = useTableCommand('orders.markServed');
  const fire = useTableCommand('orders.fire');
  const toast = useToast();
  const stack = useStack();
  const lines = unvoidedLines(visit);
  const ready = lines.filter(awaitsServing);
  const held = lines.filter((line) => line.held);
  const courses = coursesOf(held);
  const justMoved = useJustMoved(courses.length + Math.min(ready.length, 1));

  // Named one by one, so that a dish readied a moment ago is not marked unseen.
  const markServed = async (): Promise<void> => {
    const done = await serve.run({
      visitId: visit.id,
      orderLineIds: [...new Set(ready.map((line) => line.orderLineId))],
    });
    const leaves = !visit.tableId && !visit.open && lines.every((line) => line.served || awaitsServing(line));
    if (!done || !leaves) return;
    stack.popTo('Tabs');
    toast({ message: tableText.left(visit.label) });
  };

  const fireCourse = async (course: number): Promise<void> => {
    if (await fire.run({ visitId: visit.id, course })) toast({ message: tableText.fired(course) });
  };

  return (
    <>
      {ready.length > 0 && (
        <Banner
          tone="ready"
          icon={ConciergeBell}
          title={floorText.ready(unitsOf(ready))}
          detail={dishList(ready)}
          action={{
            label: visit.tableId ? tableText.line.served : tableText.handedOver,
            disabled: disabled || serve.pending,
            onPress: () => void markServed(),
          }}
        />
      )}
      {courses.map((course) => (
        <Banner
          key={course}
          tone="waiting"
          icon={CirclePause}
          title={tableText.held(course)}
          detail={dishList(held.filter((line) => line.course === course))}
          action={{
            label: tableText.fire,
            accessibilityLabel: tableText.fireCourse(course),
            disabled: disabled || fire.pending || justMoved,
            onPress: () => void fireCourse(course),
          }}
        />
      ))}
    </>
  );
}
