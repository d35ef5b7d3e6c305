import { foldText, LIMITS, takeawayLabel } from '@garson/domain';
import { type ReactElement, useState } from 'react';
import { floorText } from '../../text/floor';
import { Button, Field, Sheet } from '../../ui';

const text = floorText.takeaway;

interface Props {
  /** The name is all that the kitchen and the counter have to tell two takeaways apart. */
  takenLabels: readonly string[];
  onStart: (name: string) => void;
  onClose: () => void;
}

export function TakeawaySheet({ takenLabels, onStart, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  const start = (): void => {
    const name = typed.normalize('NFC').replace(/\s+/g, ' ').trim();
    if (name === '') setError(text.nameMissing);
    else if (takenLabels.some((taken) => foldText(taken) === foldText(takeawayLabel(name)))) setError(text.nameTaken);
    else onStart(name);
  };

  return (
    <Sheet padded title={text.open} onClose={onClose} footer={<Button large label={text.start} onPress={start} />}>
      <Field
        label={text.name}
        value={typed}
        error={error}
        autoFocus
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
    </Sheet>
  );
}
