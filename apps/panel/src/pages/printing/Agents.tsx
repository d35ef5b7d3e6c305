import type { PrintAgent } from '@garson/contract';
import { formatDateTime, isAgentOnline } from '@garson/domain';
import { Button } from '@mantine/core';
import { Plus, Trash2 } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Sheet } from '../../ledger/Ledger';
import { useSession } from '../../session/useSession';
import { commonText } from '../../text/common';
import { printingText } from '../../text/printing';
import { Row, RowAction } from '../../ui/Row';
import { AgentDialog, type AgentTask } from './AgentDialog';
import { StateWord } from './StateWord';

const text = printingText.agents;

export function Agents({ agents, now }: { agents: PrintAgent[]; now: number }): ReactElement {
  const { utcOffsetMinutes } = useSession().business;
  const [task, setTask] = useState<AgentTask>();

  function stateOf({ lastSeenAt }: PrintAgent): ReactElement {
    if (lastSeenAt === null) return <StateWord isBad word={text.neverSeen} />;
    if (isAgentOnline(lastSeenAt, now)) return <StateWord isBad={false} word={text.online} />;
    return <StateWord isBad word={text.offline} detail={text.lastSeen(formatDateTime(lastSeenAt, utcOffsetMinutes))} />;
  }

  return (
    <Sheet title={text.title}>
      {agents.map((agent) => (
        <Row key={agent.id} title={agent.name} detail={stateOf(agent)}>
          <Button
            variant="default"
            aria-label={commonText.of(text.renew, agent.name)}
            onClick={() => setTask({ kind: 'renew', agent })}
          >
            {text.renew}
          </Button>
          <RowAction
            icon={Trash2}
            label={text.remove}
            of={agent.name}
            onClick={() => setTask({ kind: 'remove', agent })}
          />
        </Row>
      ))}
      <Row detail={agents.length === 0 && text.none}>
        <Button
          variant={agents.length > 0 ? 'default' : 'filled'}
          leftSection={<Plus size={20} />}
          onClick={() => setTask({ kind: 'add' })}
        >
          {text.add}
        </Button>
      </Row>
      {task && <AgentDialog task={task} agents={agents} onClose={() => setTask(undefined)} />}
    </Sheet>
  );
}
