import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { type ReactElement, type ReactNode, useState } from 'react';
import { commonText as text } from '../text/common';
import { Problem } from './Problem';
import classes from './ui.module.css';
import { useLeaveGuard } from './useLeaveGuard';

interface Props {
  title: string;
  submitLabel?: string;
  danger?: boolean;
  /** A long form: wider on a laptop, and the whole screen on a phone. */
  large?: boolean;
  /** Something has been typed, so closing, going back and reloading ask first. */
  isDirty?: boolean;
  /** The commands that submitting may run. */
  commands: readonly { isPending: boolean; error: Error | null }[];
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function FormDialog(props: Props): ReactElement {
  const { title, submitLabel = text.save, danger, large, isDirty, commands, onSubmit, onClose, children } = props;
  const isPhone = useMediaQuery('(max-width: 36em)', false, { getInitialValueInEffect: false });
  const [isLeaving, setIsLeaving] = useState(false);
  const leave = (): void => (isDirty ? setIsLeaving(true) : onClose());
  useLeaveGuard(isDirty === true, leave);
  return (
    <Modal
      opened
      title={title}
      size={large ? 'lg' : 'md'}
      fullScreen={large && isPhone}
      closeOnClickOutside={false}
      closeButtonProps={{ size: 44 }}
      onClose={leave}
    >
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          // React passes a submit on to the form of the dialog that this one was opened from.
          event.stopPropagation();
          onSubmit();
        }}
      >
        <Stack>{children}</Stack>
        <Stack className={classes.dialogFooter} gap={8}>
          <Problem error={commands.find(({ error }) => error)?.error} />
          {isLeaving && <Text role="alert">{text.discardQuestion}</Text>}
          {isLeaving ? (
            <Group key="leaving" justify="flex-end" gap={8}>
              <Button variant="default" onClick={() => setIsLeaving(false)}>
                {text.keepEditing}
              </Button>
              <Button color="red" onClick={onClose}>
                {text.discard}
              </Button>
            </Group>
          ) : (
            <Group justify="flex-end" gap={8}>
              <Button variant="default" onClick={leave}>
                {text.cancel}
              </Button>
              <Button type="submit" color={danger ? 'red' : undefined} loading={commands.some((one) => one.isPending)}>
                {submitLabel}
              </Button>
            </Group>
          )}
        </Stack>
      </form>
    </Modal>
  );
}
