import { Alert, Button, Group, Modal, Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { printingText as text } from '../../text/printing';

interface Props {
  title: string;
  submitLabel: string;
  danger?: boolean;
  pending: boolean;
  error: Error | null;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

export function FormDialog({
  title,
  submitLabel,
  danger,
  pending,
  error,
  onSubmit,
  onClose,
  children,
}: Props): ReactElement {
  return (
    <Modal
      opened
      title={title}
      closeOnClickOutside={false}
      closeButtonProps={{ 'aria-label': text.close }}
      onClose={onClose}
    >
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          onSubmit();
        }}
      >
        <Stack>
          {children}
          {error && <Alert color="red">{error.message}</Alert>}
          <Group justify="flex-end" gap={8}>
            <Button variant="default" onClick={onClose}>
              {text.cancel}
            </Button>
            <Button type="submit" color={danger ? 'red' : undefined} loading={pending}>
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
