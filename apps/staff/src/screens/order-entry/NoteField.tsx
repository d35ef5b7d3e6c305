import { LIMITS } from '@garson/domain';
import type { ReactElement } from 'react';
import { useSession } from '../../session/useSession';
import { orderText } from '../../text/order';
import { Chip, Field, Stack } from '../../ui';
import { hasPhrase, togglePhrase } from './choices';

const COUNT_FROM = LIMITS.noteLength - 40;

export function NoteField({ note, onChange }: { note: string; onChange: (note: string) => void }): ReactElement {
  const { quickNotes } = useSession().branch;
  return (
    <Stack gap="sm">
      <Field
        label={orderText.sheet.note}
        value={note}
        onChangeText={onChange}
        maxLength={LIMITS.noteLength}
        returnKeyType="done"
        hint={note.length >= COUNT_FROM ? `${note.length}/${LIMITS.noteLength}` : undefined}
      />
      <Stack row wrap gap="sm">
        {quickNotes.map((phrase) => {
          const next = togglePhrase(note, phrase);
          return (
            <Chip
              key={phrase}
              multiple
              label={phrase}
              selected={hasPhrase(note, phrase)}
              disabled={next.length > LIMITS.noteLength}
              onPress={() => onChange(next)}
            />
          );
        })}
      </Stack>
    </Stack>
  );
}
