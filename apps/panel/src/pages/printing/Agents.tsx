import type { PrintAgent } from '@garson/contract';
import { formatDateTime, isAgentOnline } from '@garson/domain';
import { ActionIcon, Button, Group, Text } from '@mantine/core';
import { Plus, Trash2 } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Sheet } from '../../ledger/Ledger';
import { printingText } from '../../text/printing';
import { AgentDialog, type AgentTask } from './AgentDialog';
import classes from './printing.module.css';
import { StateWord } from './StateWord';
import type { Scope } from './server';

const text = printingText.agents;

export function Agents({ scope, agents, now }: { scope: Scope; agents: PrintAgent[]; now: number }): ReactElement {
  const [task, setTask] = useState<AgentTask>();

  function stateOf({ lastSeenAt }: PrintAgent): ReactElement {
    if (lastSeenAt === null) return <StateWord isBad word={text.neverSeen} />;
    if (isAgentOnline(lastSeenAt, now)) return <StateWord isBad={false} word={text.online} />;
    return (
      <StateWord isBad word={text.offline} detail={text.lastSeen(formatDateTime(lastSeenAt, scope.utcOffsetMinutes))} />
    );
  }

  return (
    <Sheet title={text.title}>
      {agents.map((agent) => (
        <div key={agent.id} className={classes.row}>
          <div className={classes.words}>
            <Text fw={600}>{agent.name}</Text>
            {stateOf(agent)}
          </div>
          <Group gap={8}>
            <Button
              variant="default"
              aria-label={printingText.of(text.renew, agent.name)}
              onClick={() => setTask({ kind: 'renew', agent })}
            >
              {text.renew}
            </Button>
            <ActionIcon
              variant="default"
              size={44}
              aria-label={printingText.of(text.remove, agent.name)}
              onClick={() => setTask({ kind: 'remove', agent })}
            >
              <Trash2 size={20} />
            </ActionIcon>
          </Group>
        </div>
      ))}
      <div className={classes.row}>
        {agents.length === 0 && <Text className={classes.words}>{text.none}</Text>}
        <Button
          variant={agents.length > 0 ? 'default' : 'filled'}
          leftSection={<Plus size={20} />}
          onClick={() => setTask({ kind: 'add' })}
        >
          {text.add}
        </Button>
      </div>
      {task && <AgentDialog scope={scope} task={task} agents={agents} onClose={() => setTask(undefined)} />}
    </Sheet>
  );
}
