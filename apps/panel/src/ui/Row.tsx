import { ActionIcon, Group, Text } from '@mantine/core';
import { ArrowDown, ArrowUp, type LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { commonText as text } from '../text/common';
import classes from './ui.module.css';

interface RowProps {
  leading?: ReactNode;
  title?: ReactNode;
  detail?: ReactNode;
  /** The row's buttons. On a phone they wrap under its words. */
  children?: ReactNode;
}

/** One ruled line of a `Sheet`. */
export function Row({ leading, title, detail, children }: RowProps): ReactElement {
  return (
    <div className={classes.row}>
      {leading}
      {(title || detail) && (
        <div className={title ? classes.words : classes.sentence}>
          <Text component="div" fw={600}>
            {title}
          </Text>
          <Text component="div" fz={title ? 13 : undefined} c="dimmed">
            {detail}
          </Text>
        </div>
      )}
      {children && <Group gap={4}>{children}</Group>}
    </div>
  );
}

interface ActionProps {
  icon: LucideIcon;
  label: string;
  /** The row's name. */
  of: string;
  disabled?: boolean;
  onClick(): void;
}

export function RowAction({ icon: Icon, label, of, disabled, onClick }: ActionProps): ReactElement {
  return (
    <ActionIcon
      className={classes.rowAction}
      variant="subtle"
      color="gray"
      size={44}
      title={label}
      aria-label={text.of(label, of)}
      disabled={disabled}
      onClick={onClick}
    >
      <Icon size={20} />
    </ActionIcon>
  );
}

interface MoveProps {
  /** The list's ids as they stand. */
  ids: readonly string[];
  id: string;
  of: string;
  onReorder(ids: string[]): void;
}

export function MoveActions({ ids, id, of, onReorder }: MoveProps): ReactElement {
  const at = ids.indexOf(id);
  const moveTo = (index: number): void => onReorder(ids.toSpliced(at, 1).toSpliced(index, 0, id));
  return (
    <>
      <RowAction icon={ArrowUp} label={text.moveUp} of={of} disabled={at === 0} onClick={() => moveTo(at - 1)} />
      <RowAction
        icon={ArrowDown}
        label={text.moveDown}
        of={of}
        disabled={at === ids.length - 1}
        onClick={() => moveTo(at + 1)}
      />
    </>
  );
}
