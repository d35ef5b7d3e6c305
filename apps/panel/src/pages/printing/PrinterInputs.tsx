import type { PrintAgent } from '@garson/contract';
import { PAPER_COLUMNS, TURKISH_CODE_PAGES } from '@garson/domain';
import { Checkbox, Group, NativeSelect, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { printingText } from '../../text/printing';
import { NONE, type PrinterFields } from './printer-fields';

const text = printingText.form;

interface Props {
  form: UseFormReturnType<PrinterFields>;
  agents: PrintAgent[];
  stations: { id: string; name: string }[];
}

export function PrinterInputs({ form, agents, stations }: Props): ReactElement {
  const saved = form.getInitialValues();
  const isDriven = form.values.agentId !== NONE;
  const agentChoices = agents.map(({ id, name }) => ({ value: id, label: name }));
  if (saved.address === '') agentChoices.push({ value: NONE, label: text.previewOnly });

  const codePages = TURKISH_CODE_PAGES.map((page) => ({
    value: `${page}`,
    label: `${page} (${text.codePageChoices[page]})`,
  }));
  codePages.push({ value: NONE, label: text.plainLetters });
  // Through the API a printer can have any number, and saving this form must not change it.
  if (!codePages.some(({ value }) => value === saved.codePage))
    codePages.unshift({ value: saved.codePage, label: saved.codePage });

  return (
    <>
      <TextInput data-autofocus label={text.name} placeholder={text.nameExample} {...form.getInputProps('name')} />
      <NativeSelect
        label={text.agent}
        description={agents.length === 0 && text.noAgentHint}
        data={agentChoices}
        {...form.getInputProps('agentId')}
      />
      {isDriven && (
        <TextInput
          label={text.address}
          description={text.addressHint}
          autoCapitalize="none"
          spellCheck={false}
          {...form.getInputProps('address')}
        />
      )}
      {stations.length > 0 && (
        <Checkbox.Group label={text.stations} {...form.getInputProps('stationIds')}>
          <Group mt="xs">
            {stations.map(({ id, name }) => (
              <Checkbox key={id} value={id} label={name} />
            ))}
          </Group>
        </Checkbox.Group>
      )}
      <Checkbox label={text.printsBills} {...form.getInputProps('printsBills', { type: 'checkbox' })} />
      {isDriven && <Checkbox label={text.opensDrawer} {...form.getInputProps('opensDrawer', { type: 'checkbox' })} />}
      <NativeSelect
        label={text.columns}
        data={PAPER_COLUMNS.map((count) => ({ value: `${count}`, label: text.columnChoices[count] }))}
        {...form.getInputProps('columns')}
      />
      <NativeSelect
        label={text.codePage}
        description={text.codePageHint}
        data={codePages}
        {...form.getInputProps('codePage')}
      />
    </>
  );
}
