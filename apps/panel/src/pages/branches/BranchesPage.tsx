import type { ManagedBranch } from '@garson/contract';
import { Button } from '@mantine/core';
import { Archive, Pencil, Plus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Link } from 'wouter';
import { useCommand } from '../../data/useCommand';
import { useLive } from '../../data/useLive';
import { Sheet } from '../../ledger/Ledger';
import { useSession } from '../../session/useSession';
import { commonText } from '../../text/common';
import { namingText, branchesText as text } from '../../text/premises';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { NameDialog } from '../../ui/NameDialog';
import { Page } from '../../ui/Page';
import { Problem } from '../../ui/Problem';
import { Row, RowAction } from '../../ui/Row';
import { Waiting } from '../../ui/Waiting';
import { CopyMenuDialog } from '../menu/CopyMenuDialog';

type Task = { kind: 'name'; branch?: ManagedBranch } | { kind: 'copy' | 'archive'; branch: ManagedBranch };

function BranchNameDialog({ branch, onClose }: { branch: ManagedBranch | undefined; onClose(): void }): ReactElement {
  const create = useCommand('branches.create');
  const update = useCommand('branches.update');
  function save(name: string): void {
    if (branch) update.mutate({ branchId: branch.id, name }, { onSuccess: onClose });
    else create.mutate({ name }, { onSuccess: onClose });
  }
  return (
    <NameDialog
      title={branch ? namingText.rename : text.add}
      label={text.name}
      name={branch?.name}
      command={branch ? update : create}
      onSave={save}
      onClose={onClose}
    />
  );
}

export function BranchesPage(): ReactElement {
  const { branch: current, chooseBranch } = useSession();
  const query = useLive('branches.list', {});
  const restore = useCommand('branches.restore');
  const [task, setTask] = useState<Task>();
  const close = (): void => setTask(undefined);
  const open = query.data?.branches.filter(({ archived }) => !archived) ?? [];
  const closed = query.data?.branches.filter(({ archived }) => archived) ?? [];
  const hasSeveral = open.length > 1;

  const add = (
    <Button leftSection={<Plus size={20} />} onClick={() => setTask({ kind: 'name' })}>
      {text.add}
    </Button>
  );
  return (
    <Page title={text.title} intro={text.intro} actions={add}>
      <Waiting query={query} />
      {open.length > 0 && (
        <Sheet title={text.open}>
          {open.map((branch) => (
            <Row key={branch.id} title={branch.name} detail={hasSeveral && branch.id === current.id && text.current}>
              <Button
                component={Link}
                href="~/panel/kurulum"
                variant="default"
                aria-label={commonText.of(text.setUp, branch.name)}
                onClick={() => chooseBranch(branch.id)}
              >
                {text.setUp}
              </Button>
              {hasSeveral && (
                <Button
                  variant="default"
                  aria-label={commonText.of(text.copyMenu, branch.name)}
                  onClick={() => setTask({ kind: 'copy', branch })}
                >
                  {text.copyMenu}
                </Button>
              )}
              <RowAction
                icon={Pencil}
                label={namingText.rename}
                of={branch.name}
                onClick={() => setTask({ kind: 'name', branch })}
              />
              {hasSeveral && (
                <RowAction
                  icon={Archive}
                  label={text.archive}
                  of={branch.name}
                  onClick={() => setTask({ kind: 'archive', branch })}
                />
              )}
            </Row>
          ))}
        </Sheet>
      )}
      <Problem error={restore.error} />
      {closed.length > 0 && (
        <Sheet title={text.closed}>
          {closed.map(({ id, name }) => (
            <Row key={id} title={name}>
              <Button
                variant="default"
                aria-label={commonText.of(text.restore, name)}
                onClick={() => restore.mutate({ branchId: id })}
              >
                {text.restore}
              </Button>
            </Row>
          ))}
        </Sheet>
      )}
      {task?.kind === 'name' && <BranchNameDialog branch={task.branch} onClose={close} />}
      {task?.kind === 'copy' && <CopyMenuDialog branchId={task.branch.id} onClose={close} />}
      {task?.kind === 'archive' && (
        <ConfirmDialog
          title={text.archive}
          warning={text.archiveWarning(task.branch.name)}
          command="branches.archive"
          input={{ branchId: task.branch.id }}
          onClose={close}
        />
      )}
    </Page>
  );
}
