import type { ManagedStation } from '@garson/contract';
import { LIMITS } from '@garson/domain';
import { Checkbox, NativeSelect, Text, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../../data/useCommand';
import { useSession } from '../../session/useSession';
import { namingText, stationsText as text } from '../../text/premises';
import { FormDialog } from '../../ui/FormDialog';

interface Props {
  /** Without one, the dialog adds a station. */
  station: ManagedStation | undefined;
  onClose(): void;
}

export function StationDialog({ station, onClose }: Props): ReactElement {
  const { branch } = useSession();
  const create = useCommand('stations.create');
  const update = useCommand('stations.update');
  const form = useForm({
    initialValues: { name: station?.name ?? '', hasScreen: station?.hasScreen ?? true },
    validate: { name: isNotEmpty(namingText.required) },
  });
  function save(fields: typeof form.values): void {
    if (station) update.mutate({ stationId: station.id, ...fields }, { onSuccess: onClose });
    else create.mutate({ branchId: branch.id, ...fields }, { onSuccess: onClose });
  }

  return (
    <FormDialog
      title={station ? text.edit : text.add}
      isDirty={form.isDirty()}
      commands={[create, update]}
      onSubmit={form.onSubmit(save)}
      onClose={onClose}
    >
      <TextInput data-autofocus label={text.name} maxLength={LIMITS.nameLength} {...form.getInputProps('name')} />
      <Checkbox
        label={text.hasScreen}
        description={text.hasScreenHint}
        {...form.getInputProps('hasScreen', { type: 'checkbox' })}
      />
    </FormDialog>
  );
}

interface RemoveProps {
  station: ManagedStation;
  stations: ManagedStation[];
  onClose(): void;
}

export function RemoveStationDialog({ station, stations, onClose }: RemoveProps): ReactElement {
  const remove = useCommand('stations.remove');
  const [heirId, setHeirId] = useState('');
  const others = stations.filter(({ id }) => id !== station.id);
  return (
    <FormDialog
      danger
      title={text.remove}
      submitLabel={text.remove}
      commands={[remove]}
      onSubmit={() =>
        remove.mutate({ stationId: station.id, toStationId: heirId || undefined }, { onSuccess: onClose })
      }
      onClose={onClose}
    >
      <Text>{text.removeWarning(station.name)}</Text>
      {station.itemCount > 0 && (
        <NativeSelect
          label={text.heir(station.itemCount)}
          data={[{ value: '', label: text.chooseHeir }, ...others.map(({ id, name }) => ({ value: id, label: name }))]}
          value={heirId}
          onChange={(event) => setHeirId(event.currentTarget.value)}
        />
      )}
    </FormDialog>
  );
}
