import { Text, UnstyledButton } from '@mantine/core';
import { Pencil, Plus, Trash2 } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../../data/useCommand';
import { commonText } from '../../text/common';
import { namingText, tablesText as text } from '../../text/premises';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { NameDialog } from '../../ui/NameDialog';
import { MoveActions, Row, RowAction } from '../../ui/Row';
import type { Area, Table } from './area';
import classes from './tables.module.css';

interface Props {
  area: Area;
  areaIds: string[];
  onReorder(areaIds: string[]): void;
  onAdd(): void;
  onEdit(table: Table): void;
}

export function AreaSheet({ area, areaIds, onReorder, onAdd, onEdit }: Props): ReactElement {
  const { id: areaId, name, tables } = area;
  const rename = useCommand('areas.update');
  const [task, setTask] = useState<'rename' | 'remove'>();
  function close(): void {
    setTask(undefined);
    rename.reset();
  }

  return (
    <section aria-label={name} className={classes.area}>
      <Row title={name} detail={text.count(tables.length)}>
        {areaIds.length > 1 && <MoveActions ids={areaIds} id={areaId} of={name} onReorder={onReorder} />}
        <RowAction icon={Pencil} label={namingText.rename} of={name} onClick={() => setTask('rename')} />
        <RowAction icon={Trash2} label={text.removeArea} of={name} onClick={() => setTask('remove')} />
      </Row>
      <div className={classes.tables}>
        {tables.map((table) => (
          <UnstyledButton
            key={table.id}
            className={classes.table}
            data-occupied={table.state !== 'free' || undefined}
            onClick={() => onEdit(table)}
          >
            {table.label}{' '}
            {table.state !== 'free' && (
              <Text component="span" fz={13} lh={1}>
                {text.occupied}
              </Text>
            )}
          </UnstyledButton>
        ))}
        <UnstyledButton className={classes.add} aria-label={commonText.of(text.addTables, name)} onClick={onAdd}>
          <Plus size={20} />
          {text.addTables}
        </UnstyledButton>
      </div>
      {task === 'rename' && (
        <NameDialog
          title={namingText.rename}
          label={text.areaName}
          name={name}
          command={rename}
          onSave={(typed) => rename.mutate({ areaId, name: typed }, { onSuccess: close })}
          onClose={close}
        />
      )}
      {task === 'remove' && (
        <ConfirmDialog
          title={text.removeArea}
          warning={text.removeAreaWarning(name, tables.length)}
          command="areas.remove"
          input={{ areaId }}
          onClose={close}
        />
      )}
    </section>
  );
}
