import type { PrintAgent } from '@garson/contract';
import { Button, Modal, Text, TextInput } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { printingText } from '../../text/printing';
import { FormDialog } from './FormDialog';
import { type Scope, useCommand } from './server';
import { TokenSteps } from './TokenSteps';

const text = printingText.agents;

export type AgentTask = { kind: 'add' } | { kind: 'renew' | 'remove'; agent: PrintAgent };

interface Props {
  scope: Scope;
  task: AgentTask;
  agents: PrintAgent[];
  onClose(): void;
}

export function AgentDialog({ scope, task, agents, onClose }: Props): ReactElement {
  const add = useCommand(scope, 'printAgents.create');
  const renew = useCommand(scope, 'printAgents.renewToken');
  const remove = useCommand(scope, 'printAgents.remove');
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

  const { isPending, error } = { add, renew, remove }[task.kind];
  const frame = { title: text[task.kind], submitLabel: text[task.kind], pending: isPending, error, onClose };
  if (task.kind === 'add') {
    return (
      <FormDialog {...frame} onSubmit={() => add.mutate({ branchId: scope.branchId, name })}>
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
