import { parsePrinterAddress } from '@garson/domain';
import { openDevicePrinter } from './device';
import { BadAddressError, type PrinterLink } from './link';
import { openNetworkPrinter } from './network';

/** The address was typed into the panel and came over the network, so it is checked again here. */
export async function openPrinter(address: string, timeoutMs: number): Promise<PrinterLink> {
  const target = parsePrinterAddress(address);
  if (target === null) throw new BadAddressError(`${JSON.stringify(address)} bir yazıcı adresi değil`);
  return target.kind === 'network'
    ? openNetworkPrinter(target.host, target.port, timeoutMs)
    : openDevicePrinter(target.kind, target.path);
}
