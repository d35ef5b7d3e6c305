import { compareText } from '@garson/domain';
import { Button, Group, Text, VisuallyHidden } from '@mantine/core';
import { ArrowDown, ArrowDownToLine, ArrowUp, ArrowUpToLine } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { commonText } from '../../text/common';
import { menuText } from '../../text/menu';
import { FormDialog } from '../../ui/FormDialog';
import classes from './menu.module.css';

const text = menuText.order;

interface Entry {
  id: string;
  name: string;
}

interface Props {
  title: string;
  entries: readonly Entry[];
  command: { isPending: boolean; error: Error | null };
  onSave(ids: string[]): void;
  onClose(): void;
}

/** The arrows stay put while the chosen row moves, so that ten steps are ten taps on one spot. */
export function OrderDialog({ title, entries, command, onSave, onClose }: Props): ReactElement {
  const [arranged, setArranged] = useState<readonly Entry[]>();
  const [chosenId, setChosenId] = useState(entries[0]?.id);
  const onMenu = new Set(entries.map(({ id }) => id));
  const order = arranged?.filter(({ id }) => onMenu.has(id)) ?? entries;
  const at = order.findIndex(({ id }) => id === chosenId);
  const chosen = order[at];

  const moves = [
    { label: text.first, Icon: ArrowUpToLine, to: 0 },
    { label: commonText.moveUp, Icon: ArrowUp, to: Math.max(at - 1, 0) },
    { label: commonText.moveDown, Icon: ArrowDown, to: at + 1 },
    { label: text.last, Icon: ArrowDownToLine, to: order.length },
  ];

  return (
    <FormDialog
      title={title}
      commands={[command]}
      isDirty={arranged !== undefined}
      onSubmit={() => onSave(order.map(({ id }) => id))}
      onClose={onClose}
    >
      <Text c="dimmed">{text.hint}</Text>
      <div role="radiogroup" aria-label={text.list} className={`${classes.sheet} ${classes.order}`}>
        {order.map(({ id, name }) => (
          <label key={id} ref={id === chosenId ? (row) => void row?.scrollIntoView({ block: 'nearest' }) : undefined}>
            <input type="radio" name="moved" checked={id === chosenId} onChange={() => setChosenId(id)} />
            {name}
          </label>
        ))}
      </div>
      <Group gap={8} grow>
        {moves.map(({ label, Icon, to }) => (
          <Button
            key={label}
            variant="default"
            px={0}
            title={label}
            aria-label={label}
            onClick={() => chosen && setArranged(order.toSpliced(at, 1).toSpliced(to, 0, chosen))}
          >
            <Icon size={20} />
          </Button>
        ))}
      </Group>
      <Button variant="subtle" onClick={() => setArranged(order.toSorted((a, b) => compareText(a.name, b.name)))}>
        {text.alphabetical}
      </Button>
      <VisuallyHidden role="status">{chosen && text.position(chosen.name, at + 1)}</VisuallyHidden>
    </FormDialog>
  );
}
