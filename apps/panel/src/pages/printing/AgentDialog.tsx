import type { PrintAgent } from '@garson/contract';
import { Button, Modal, Text, TextInput } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../../data/useCommand';
import { useSession } from '../../session/useSession';
import { printingText } from '../../text/printing';
import { FormDialog } from '../../ui/FormDialog';
import { TokenSteps } from './TokenSteps';

const text = printingText.agents;

export type AgentTask = { kind: 'add' } | { kind: 'renew' | 'remove'; agent: PrintAgent };

interface Props {
  task: AgentTask;
  agents: PrintAgent[];
  onClose(): void;
}

export function AgentDialog({ task, agents, onClose }: Props): ReactElement {
  const { branch } = useSession();
  const add = useCommand('printAgents.create');
  const renew = useCommand('printAgents.renewToken');
  const remove = useCommand('printAgents.remove');
  const [name, setName] = useState(text.defaultName);

  const issued = add.data ?? renew.data;
  if (issued) {
    const connected = agents.some(({ id, lastSeenAt }) => id === issued.agentId && lastSeenAt !== null);
    return (
      <Modal
        opened
        size="lg"
        title={printingText.token.title}
        closeOnClickOutside={false}
        withCloseButton={false}
        onClose={onClose}
      >
        <TokenSteps token={issued.token} connected={connected} />
        <Button display="block" ml="auto" mt="md" onClick={onClose}>
          {printingText.token.done}
        </Button>
      </Modal>
    );
  }

  const frame = { title: text[task.kind], submitLabel: text[task.kind], commands: [add, renew, remove], onClose };
  if (task.kind === 'add') {
    return (
      <FormDialog {...frame} onSubmit={() => add.mutate({ branchId: branch.id, name })}>
        <TextInput data-autofocus label={text.name} value={name} onChange={(event) => setName(event.target.value)} />
      </FormDialog>
    );
  }
  const input = { agentId: task.agent.id };
  return task.kind === 'renew' ? (
    <FormDialog {...frame} onSubmit={() => renew.mutate(input)}>
      <Text>{text.renewWarning(task.agent.name)}</Text>
    </FormDialog>
  ) : (
    <FormDialog {...frame} danger onSubmit={() => remove.mutate(input, { onSuccess: onClose })}>
      <Text>{text.removeWarning(task.agent.name)}</Text>
    </FormDialog>
  );
}
