/** An open way to one printer. It is held only for one job or one status check. */
export interface PrinterLink {
  /** False once the printer has hung up, when nothing written could reach it. */
  isOpen(): boolean;
  /** Sends a status request and gives the byte that answers it, or null for silence. */
  ask(request: Uint8Array, timeoutMs: number): Promise<number | null>;
  /** Writes a whole job, and resolves when the printer has taken all of it. */
  send(bytes: Uint8Array, timeoutMs: number): Promise<void>;
  close(): Promise<void>;
}

/** The address names nothing that this computer may print to. Trying again cannot help. */
export class BadAddressError extends Error {}
