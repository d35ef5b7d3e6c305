import type { CommandName, Input } from '@garson/contract';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useCommand } from '../data/useCommand';
import { FormDialog } from './FormDialog';

interface Props<Name extends CommandName> {
  /** Also the button's label. */
  title: string;
  warning: string;
  command: Name;
  input: Omit<Input<Name>, 'clientId'>;
  /** In place of `onClose`, once the command has run. */
  onDone?(): void;
  onClose(): void;
}

/** Asks before a command that cannot be undone, runs it, and closes once it is done. */
export function ConfirmDialog<Name extends CommandName>(props: Props<Name>): ReactElement {
  const { title, warning, input, onClose, onDone = onClose } = props;
  const command = useCommand(props.command);
  return (
    <FormDialog
      danger
      title={title}
      submitLabel={title}
      commands={[command]}
      onSubmit={() => command.mutate(input, { onSuccess: onDone })}
      onClose={onClose}
    >
      <Text>{warning}</Text>
    </FormDialog>
  );
}
