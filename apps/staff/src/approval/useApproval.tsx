import { isFinalRefusal } from '@garson/client';
import { Refusal } from '@garson/domain';
import { type ReactElement, useState } from 'react';
import { type Approval, ApprovalSheet } from './ApprovalSheet';

type Send = (approval?: Approval) => Promise<unknown>;

export interface ApprovalFlow {
  /**
   * Calls `send`, and calls it again with a manager's PIN if the server asks for one. Never rejects.
   * `subject` tells the manager what they are signing for, since the prompt hides the form.
   */
  attempt(subject: string, send: Send): Promise<void>;
  pending: boolean;
  /** A failure that no PIN would mend. */
  error: Error | undefined;
  /** Draw it in place of the sheet that asks. */
  prompt: ReactElement | null;
}

/** The server decides what needs a manager. The PIN goes with that one command and is never kept. */
export function useApproval(): ApprovalFlow {
  const [request, setRequest] = useState<{ subject: string; send: Send; cause: string }>();
  const [pending, setPending] = useState(false);
  const [error, setError] = useState<Error>();

  async function attempt(subject: string, send: Send, approval?: Approval): Promise<void> {
    setPending(true);
    setError(undefined);
    try {
      await send(approval);
      setRequest(undefined);
    } catch (failure) {
      if (!approval && failure instanceof Refusal && failure.code === 'approvalRequired') {
        setRequest({ subject, send, cause: failure.message });
      } else if (failure instanceof Error) {
        setError(failure);
        if (isFinalRefusal(failure)) setRequest(undefined);
      }
    } finally {
      setPending(false);
    }
  }

  const dismiss = (): void => {
    setRequest(undefined);
    setError(undefined);
  };

  return {
    attempt,
    pending,
    error: request ? undefined : error,
    prompt: request ? (
      <ApprovalSheet
        subject={request.subject}
        cause={request.cause}
        pending={pending}
        error={error?.message}
        onApprove={(approval) => void attempt(request.subject, request.send, approval)}
        onClose={dismiss}
      />
    ) : null,
  };
}
