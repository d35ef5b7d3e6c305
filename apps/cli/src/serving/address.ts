import { networkInterfaces } from 'node:os';

/** This machine's address on the restaurant's network, if it is on one. */
export function lanHost(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

export async function qrCodeOf(url: string): Promise<string> {
  const { default: qrcode } = await import('qrcode');
  return qrcode.toString(url, { type: 'terminal', small: true });
}
