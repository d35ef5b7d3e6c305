import type { Floor } from '@garson/contract';
import { foldText, LIMITS, takeawayLabel } from '@garson/domain';
import { type ReactElement, useState } from 'react';
import { type Place, placeKey, type Spot } from '../../cart/place';
import { floorText } from '../../text/floor';
import { Badge, Button, Field, Row, Section, Sheet, Stack } from '../../ui';
import { nameOf, stateWordOf, takeawaysOf } from './slips';
import { useUnsent } from './useUnsent';

const text = floorText.takeaway;

interface Props {
  floor: Floor;
  onOpen: (place: Place) => void;
  onClose: () => void;
}

export function TakeawaySheet({ floor, onOpen, onClose }: Props): ReactElement {
  const unsent = useUnsent(floor);
  const waiting = takeawaysOf(floor, unsent);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  const stateOf = (spot: Spot): string => {
    const here = unsent.get(placeKey(spot.place));
    return here ? floorText.unsent[here.unsent] : stateWordOf(spot);
  };

  const start = (): void => {
    const name = typed.normalize('NFC').replace(/\s+/g, ' ').trim();
    // The name is all that the kitchen and the counter have to tell two takeaways apart.
    const taken = waiting.some(({ label }) => foldText(label) === foldText(takeawayLabel(name)));
    if (name === '') setError(text.nameMissing);
    else if (taken) setError(text.nameTaken);
    else onOpen({ takeawayName: name });
  };

  return (
    <Sheet title={text.open} onClose={onClose} footer={<Button large label={text.start} onPress={start} />}>
      <Stack padded>
        <Field
          label={text.name}
          value={typed}
          error={error}
          autoFocus={waiting.length === 0}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          maxLength={LIMITS.nameLength}
          onChangeText={(next) => {
            setTyped(next);
            setError(undefined);
          }}
          onSubmitEditing={start}
        />
      </Stack>
      {waiting.length > 0 && (
        <Section title={text.waiting}>
          {waiting.map((spot) => (
            <Row
              key={spot.visit?.id ?? spot.label}
              chevron
              title={nameOf(spot)}
              subtitle={stateOf(spot)}
              trailing={
                spot.visit?.readyCount ? <Badge tone="ready" label={floorText.ready(spot.visit.readyCount)} /> : null
              }
              onPress={() => onOpen(spot.place)}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
