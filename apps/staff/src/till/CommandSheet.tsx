import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useOfflineReason } from '../data/useOfflineReason';
import { Banner, Button, Sheet } from '../ui';

interface Props extends Omit<ComponentProps<typeof Sheet>, 'footer'> {
  /** A `prompt` is a sheet that takes this one's place until it is answered. */
  command: { pending: boolean; error: Error | undefined; prompt?: ReactElement | null };
  confirm: Pick<ComponentProps<typeof Button>, 'label' | 'detail' | 'disabled' | 'onPress'>;
  /** Stays in view above the button. */
  summary?: ReactNode;
}

/** A form that ends in one command. A refusal shows above its button, and what was typed stays. */
export function CommandSheet({ command, confirm, summary, children, ...sheet }: Props): ReactElement {
  const offline = useOfflineReason();
  if (command.prompt) return command.prompt;
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {command.error && <Banner title={command.error.message} />}
          {summary}
          <Button large {...confirm} busy={command.pending} disabledReason={offline} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
