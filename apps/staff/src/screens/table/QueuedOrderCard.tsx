import { lineKey, totalOf } from '@garson/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { addLines, type Cart, emptyCart } from '../../cart/cart';
import { LineRow } from '../../cart/LineRow';
import type { Place } from '../../cart/place';
import { useCart, useCartHandle } from '../../cart/useCart';
import { useNewId } from '../../data/useNewId';
import { isStranded, isUnproven, mayDiscard } from '../../outbox/queueRights';
import type { StaffOrder } from '../../outbox/queueSlice';
import { useOutbox } from '../../outbox/useOutbox';
import { useSessionState } from '../../session/useSession';
import { commonText } from '../../text/common';
import { queueText } from '../../text/queue';
import { tableText } from '../../text/table';
import { Banner, Button, Sheet, Stack, Text, useToast } from '../../ui';

const text = tableText.queued;

/** An order that is on this device and not with the kitchen. */
export function QueuedOrderCard({ order, place }: { order: StaffOrder; place: Place }): ReactElement {
  const session = useSessionState();
  const refused = order.state === 'refused';
  const whyStranded = isUnproven(session, order) ? queueText.unproven : text.stranded;
  return (
    <View>
      {refused && <Banner title={text.refused} detail={order.lastError ?? undefined} />}
      {order.state === 'sending' && <Banner tone="free" icon={CloudUpload} title={text.sending} />}
      {!refused && order.state !== 'sending' && (
        <Banner
          tone="waiting"
          icon={CloudUpload}
          title={text.waiting}
          detail={isStranded(session, order) ? whyStranded(order.author.name) : text.waitingDetail}
        />
      )}
      {order.cart.lines.map((line) => (
        <LineRow key={lineKey(line)} line={line} total={totalOf([line])} />
      ))}
      {refused && mayDiscard(session, order) && <Mend order={order} place={place} />}
    </View>
  );
}

function Mend({ order, place }: { order: StaffOrder; place: Place }): ReactElement {
  const { takeBack, discard } = useOutbox();
  const handle = useCartHandle(place);
  const begun = useCart(handle);
  const newId = useNewId();
  const toast = useToast();
  const [discarding, setDiscarding] = useState(false);

  const attempt = async (change: Promise<boolean>): Promise<void> => {
    setDiscarding(false);
    if (!(await change)) toast({ message: text.notSaved, tone: 'danger' });
  };

  // The server remembers the refusal under the old clientId, so the lines go on under another.
  const edit = (): void => {
    const cart = begun ?? emptyCart(newId(), place);
    const reopened: Cart = {
      ...addLines(cart, order.cart.lines),
      holds: { ...order.cart.holds, ...cart.holds },
      guestCount: cart.guestCount ?? order.cart.guestCount,
    };
    void attempt(takeBack(order.clientId, handle.key, reopened));
  };

  return (
    <Stack row padded gap="sm">
      <Button grow kind="danger" icon={Trash} label={text.discard} onPress={() => setDiscarding(true)} />
      <Button grow icon={Pencil} label={text.edit} onPress={edit} />
      {discarding && (
        <Sheet
          padded
          title={text.discardTitle}
          onClose={() => setDiscarding(false)}
          footer={
            <Stack row gap="sm">
              <Button grow kind="secondary" label={commonText.cancel} onPress={() => setDiscarding(false)} />
              <Button grow kind="danger" label={text.discard} onPress={() => void attempt(discard(order.clientId))} />
            </Stack>
          }
        >
          <Text>{text.discardDetail}</Text>
        </Sheet>
      )}
    </Stack>
  );
}
