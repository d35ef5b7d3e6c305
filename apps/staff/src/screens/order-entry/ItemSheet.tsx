import type { MenuItem } from '@garson/contract';
import { choiceProblem, formatAmount, LIMITS, totalOf } from '@garson/domain';
import { type ReactElement, useState } from 'react';
import { addLines, type CartLine, type Choices, heldCourses, holdCourse, lineOf, replaceLine } from '../../cart/cart';
import { type CartHandle, useCart } from '../../cart/useCart';
import { useSession } from '../../session/useSession';
import { commonText } from '../../text/common';
import { orderText } from '../../text/order';
import { Button, ChoiceRow, Segmented, Sheet, Stack, Stepper, Text } from '../../ui';
import { ItemFacts } from './ItemFacts';
import { NoteField } from './NoteField';
import { OptionChoices } from './OptionChoices';

const text = orderText.sheet;

const COURSES = Array.from({ length: LIMITS.courses }, (_, index) => ({ value: index + 1, label: `${index + 1}.` }));

export interface ItemDraft {
  item: MenuItem;
  choices: Choices;
  /** The cart line that is being edited. */
  replaces?: CartLine | undefined;
}

interface Props {
  handle: CartHandle;
  draft: ItemDraft;
  /** With the draft, if closing would lose a typed note. */
  onClose: (unsaved?: ItemDraft) => void;
}

export function ItemSheet({ handle, draft, onClose }: Props): ReactElement {
  const { item, replaces } = draft;
  const cart = useCart(handle);
  const { holdLaterCourses } = useSession().branch;
  const [choices, setChoices] = useState(draft.choices);
  const [holds, setHolds] = useState(cart?.holds ?? {});
  const [tried, setTried] = useState(false);

  const choose = (changed: Partial<Choices>): void => setChoices({ ...choices, ...changed });
  const line = lineOf(item, choices);
  const problem = item.optionGroups.map((group) => choiceProblem(group, choices.optionIds)).find(Boolean);
  const others = cart?.lines.filter((other) => other !== replaces) ?? [];
  const held = heldCourses({ lines: [...others, line], holds }, holdLaterCourses).includes(line.course);

  const put = (next: CartLine): void => {
    handle.change((current) => {
      const filled = replaces ? replaceLine(current, replaces, next) : addLines(current, [next]);
      return holds[next.course] === undefined ? filled : holdCourse(filled, next.course, held);
    });
    onClose();
  };

  const footer = (
    <>
      {tried && problem ? (
        <Text role="alert" bold tone="danger">
          {problem}
        </Text>
      ) : null}
      <Stack row gap="sm">
        <Stepper label={text.qty} value={choices.qty} max={LIMITS.qty} onChange={(qty) => choose({ qty })} />
        <Button
          large
          grow
          label={item.soldOut ? orderText.soldOut : replaces ? commonText.save : text.add}
          disabled={item.soldOut}
          onPress={() => (problem ? setTried(true) : put(line))}
        />
      </Stack>
    </>
  );

  return (
    <Sheet
      title={item.name}
      subtitle={formatAmount(totalOf([line]))}
      footer={footer}
      onClose={() => onClose(line.note && line.note !== replaces?.note ? { ...draft, choices } : undefined)}
    >
      <ItemFacts item={item} />
      <Stack padded gap="gutter">
        {item.optionGroups.map((group) => (
          <OptionChoices
            key={group.id}
            group={group}
            chosen={choices.optionIds}
            tried={tried}
            onChange={(optionIds) => choose({ optionIds })}
          />
        ))}
        <NoteField note={choices.note} onChange={(note) => choose({ note })} />
        <Stack gap="xs">
          <Text variant="caption" bold tone="pencil">
            {text.course}
          </Text>
          <Segmented
            label={text.course}
            options={COURSES}
            value={choices.course}
            onChange={(course) => choose({ course })}
          />
        </Stack>
      </Stack>
      <ChoiceRow
        multiple
        title={text.hold}
        checked={held}
        onPress={() => setHolds({ ...holds, [line.course]: !held })}
      />
      {replaces && <Button kind="quiet" label={text.remove} onPress={() => put({ ...replaces, qty: 0 })} />}
    </Sheet>
  );
}
