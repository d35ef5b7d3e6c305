import type { Printer } from '@garson/contract';
import { PAPER_COLUMNS } from '@garson/domain';

/** What a select holds for "no agent" and "no code page". */
export const NONE = 'none';

export interface PrinterFields {
  name: string;
  agentId: string;
  address: string;
  stationIds: string[];
  printsBills: boolean;
  opensDrawer: boolean;
  columns: string;
  codePage: string;
}

export function blankFields(agentId: string | undefined): PrinterFields {
  const duties = { stationIds: [], printsBills: false, opensDrawer: false };
  return { name: '', agentId: agentId ?? NONE, address: '', ...duties, columns: '48', codePage: '13' };
}

export function fieldsOf(printer: Printer): PrinterFields {
  const { name, agentId, address, stationIds, printsBills, opensDrawer, columns, codePage } = printer;
  const duties = { stationIds, printsBills, opensDrawer };
  return { name, agentId: agentId ?? NONE, address, ...duties, columns: `${columns}`, codePage: `${codePage ?? NONE}` };
}

/** An owner reads a bare IP address off the printer's own slip, and should be able to type just that. */
export function fullAddress(typed: string): string {
  const address = typed.trim();
  return /^\d{1,3}(\.\d{1,3}){3}(:\d+)?$/.test(address) ? `tcp://${address.replace(/^[\d.]+$/, '$&:9100')}` : address;
}

interface PrinterSettings extends Pick<Printer, 'name' | 'stationIds' | 'printsBills' | 'opensDrawer' | 'codePage'> {
  columns: (typeof PAPER_COLUMNS)[number] | undefined;
}

export function settingsOf({
  name,
  stationIds,
  printsBills,
  opensDrawer,
  columns,
  codePage,
}: PrinterFields): PrinterSettings {
  return {
    name,
    stationIds,
    printsBills,
    opensDrawer,
    columns: PAPER_COLUMNS.find((count) => `${count}` === columns),
    codePage: codePage === NONE ? null : Number(codePage),
  };
}
