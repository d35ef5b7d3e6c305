import type { ReactElement } from 'react';
import { useFloor } from '../screens/floor/useFloor';
import { commonText } from '../text/common';
import { orderText } from '../text/order';
import { Button, Sheet, Stack, Text } from '../ui';
import { type Spot, spotOfParty } from './place';

const text = orderText.partyLeft;

interface Props {
  spot: Spot;
  visitId: string;
  onSend: (to: Spot) => void;
  onClose: () => void;
}

/** Only the waiter knows whether a cart is still for the party that it was begun for, or for whoever sits here now. */
export function PartyLeftSheet({ spot, visitId, onSend, onClose }: Props): ReactElement {
  const { data: floor } = useFloor();
  const movedTo = floor && spotOfParty(floor, visitId);
  return (
    <Sheet
      padded
      title={text.title}
      onClose={onClose}
      footer={
        <Stack gap="sm">
          <Button large kind="secondary" label={text.sendTo(spot.label)} onPress={() => onSend(spot)} />
          {/* Last, because a second tap on Gönder lands here. */}
          {movedTo ? (
            <Button large label={text.sendTo(movedTo.label)} onPress={() => onSend(movedTo)} />
          ) : (
            <Button large kind="secondary" label={commonText.cancel} onPress={onClose} />
          )}
        </Stack>
      }
    >
      <Text>{movedTo ? text.moved(movedTo.label) : text.gone}</Text>
    </Sheet>
  );
}
