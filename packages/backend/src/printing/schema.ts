import type { PrinterState, PrintFailure, PrintJobKind, PrintJobStatus } from '@garson/domain';
import type { ColumnType } from 'kysely';
import type { PaperDocument } from './paper/document';

export interface PrintingSchema {
  printAgents: { id: string; branchId: string; name: string; tokenHash: string; lastSeenAt: number | null };
  printers: {
    id: string;
    branchId: string;
    /** Null for a preview printer. */
    agentId: string | null;
    name: string;
    address: string;
    printsBills: boolean;
    opensDrawer: boolean;
    columns: number;
    codePage: number | null;
    /** As its agent last reported it. */
    state: PrinterState;
  };
  printerStations: { printerId: string; stationId: string };
  printJobs: {
    id: string;
    branchId: string;
    printerId: string;
    kind: PrintJobKind;
    title: string;
    document: ColumnType<PaperDocument, string, never>;
    billId: string | null;
    visitId: string | null;
    createdBy: string | null;
    /** Read it through `printProgress`, which counts the deadline in. */
    status: PrintJobStatus;
    error: PrintFailure | null;
    isCopy: boolean;
    attempt: number;
    /** The journal of the agent that claimed this attempt. */
    journalId: string | null;
    queuedAt: number;
    deadlineAt: number;
    /** Null while it is queued, printing or failed. */
    settledAt: number | null;
  };
}
