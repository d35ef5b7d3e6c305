import type { PrintAgent, Printer } from '@garson/contract';
import { parsePrinterAddress } from '@garson/domain';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useCommand } from '../../data/useCommand';
import { useSession } from '../../session/useSession';
import { printingText as text } from '../../text/printing';
import { FormDialog } from '../../ui/FormDialog';
import { PrinterInputs } from './PrinterInputs';
import { blankFields, fieldsOf, fullAddress, NONE, type PrinterFields, settingsOf } from './printer-fields';

interface Props {
  printer: Printer | undefined;
  agents: PrintAgent[];
  stations: { id: string; name: string }[];
  onClose(): void;
}

export function PrinterDialog({ printer, agents, stations, onClose }: Props): ReactElement {
  const { branch } = useSession();
  const create = useCommand('printers.create');
  const createPreview = useCommand('printers.createPreview');
  const update = useCommand('printers.update');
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
    else createPreview.mutate({ branchId: branch.id, ...settings }, done);
  }

  return (
    <FormDialog
      title={printer ? text.printers.edit : text.printers.add}
      commands={commands}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit(save)}
      onClose={onClose}
    >
      <PrinterInputs form={form} agents={agents} stations={stations} />
    </FormDialog>
  );
}
