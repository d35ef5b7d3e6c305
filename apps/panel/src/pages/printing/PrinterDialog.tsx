import type { PrintAgent, Printer } from '@garson/contract';
import { parsePrinterAddress } from '@garson/domain';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { printingText as text } from '../../text/printing';
import { FormDialog } from './FormDialog';
import { PrinterInputs } from './PrinterInputs';
import { blankFields, fieldsOf, fullAddress, NONE, type PrinterFields, settingsOf } from './printer-fields';
import { type Scope, useCommand } from './server';

interface Props {
  scope: Scope;
  printer: Printer | undefined;
  agents: PrintAgent[];
  stations: { id: string; name: string }[];
  onClose(): void;
}

export function PrinterDialog({ scope, printer, agents, stations, onClose }: Props): ReactElement {
  const create = useCommand(scope, 'printers.create');
  const createPreview = useCommand(scope, 'printers.createPreview');
  const update = useCommand(scope, 'printers.update');
  const commands = [create, createPreview, update];
  const form = useForm<PrinterFields>({
    initialValues: printer ? fieldsOf(printer) : blankFields(agents[0]?.id),
    validate: {
      name: (name) => (name.trim() ? null : text.form.nameMissing),
      address: (address, { agentId }) =>
        agentId === NONE || parsePrinterAddress(fullAddress(address)) ? null : text.form.addressInvalid,
    },
  });

  function save(fields: PrinterFields): void {
    for (const command of commands) command.reset();
    const settings = settingsOf(fields);
    const wiring =
      fields.agentId === NONE ? undefined : { agentId: fields.agentId, address: fullAddress(fields.address) };
    const done = { onSuccess: onClose };
    if (printer) update.mutate({ printerId: printer.id, ...settings, ...wiring }, done);
    else if (wiring) create.mutate({ ...settings, ...wiring }, done);
    else createPreview.mutate({ branchId: scope.branchId, ...settings }, done);
  }

  return (
    <FormDialog
      title={printer ? text.printers.edit : text.printers.add}
      submitLabel={text.save}
      pending={commands.some(({ isPending }) => isPending)}
      error={commands.find(({ error }) => error)?.error ?? null}
      onSubmit={form.onSubmit(save)}
      onClose={onClose}
    >
      <PrinterInputs form={form} agents={agents} stations={stations} />
    </FormDialog>
  );
}
