import type {
  Allergen,
  AuditAction,
  BillStatus,
  DiscountType,
  KitchenStatus,
  Kurus,
  Option,
  OrderSource,
  OrderStatus,
  PaymentKind,
  PaymentMethod,
  RejectReason,
  RequestType,
  Role,
  VatShare,
  VoidKind,
} from '@garson/domain';
import type { ColumnType, Generated, Kysely, Selectable } from 'kysely';
import type { PrintingSchema } from '../printing/schema';
import type { Sales } from '../reports/sales';

/** Read as a value; written as `JSON.stringify` of it. */
type Json<Value> = ColumnType<Value, string, string>;
type JsonOrNull<Value> = ColumnType<Value | null, string | null | undefined, string | null>;

export interface InBranch {
  id: string;
  branchId: string;
}

/** Set-up rows that history refers to are archived, never deleted. */
interface Listed extends InBranch {
  sort: number;
  archivedAt: number | null;
}

/** What a line is sold with. Later changes to the menu never reach it. */
export interface SoldLine {
  itemId: string;
  name: string;
  options: Option[];
  /** Options included. */
  unitPrice: Kurus;
  vatRate: number;
  stationId: string | null;
  qty: number;
  note: string;
  course: number;
}

export interface Schema extends PrintingSchema {
  /** One row. */
  installation: {
    formatVersion: number;
    kind: 'real' | 'demo';
    setupTokenHash: string | null;
    healthProbe: string | null;
  };
  businesses: { id: string; code: string; name: string; timezone: string; createdAt: number };
  branches: {
    id: string;
    businessId: string;
    name: string;
    /** Raised by every command. Raising it is the branch's lock. */
    version: Generated<number>;
    /** Raised by commands that change the menu, layout, staff or settings. */
    setupVersion: Generated<number>;
    lastBillNumber: Generated<number>;
    dayStartMinutes: Generated<number>;
    holdLaterCourses: Generated<boolean>;
    idleLockSeconds: Generated<number>;
    qrOrdering: Generated<boolean>;
    qrAlcohol: Generated<boolean>;
    quickNotes: Json<string[]>;
    mealCardBrands: Json<string[]>;
    archivedAt: number | null;
  };
  users: {
    id: string;
    businessId: string;
    username: string;
    /** `loginKey(username)` */
    usernameKey: string;
    name: string;
    role: Role;
    active: boolean;
    discountLimitPct: number;
    passwordHash: string;
    pinHash: string | null;
  };
  userBranches: { userId: string; branchId: string };
  sessions: {
    id: string;
    tokenHash: string;
    userId: string;
    /** Shared by the sessions of one device, and known only to it. */
    deviceId: string;
    deviceName: string;
    createdAt: number;
    lastSeenAt: number;
    endedAt: number | null;
    /** Such a session ends when the PIN changes, or its user becomes someone whom a PIN may not sign in. */
    byPin: Generated<boolean>;
  };
  /** Guesses at passwords and PINs: when each key's allowance is whole again. */
  throttles: { key: string; restoredAt: number };
  /** The first outcome of each command. */
  commands: {
    businessId: string;
    clientId: string;
    inputHash: string;
    refused: boolean;
    outcome: string;
    createdAt: number;
  };

  areas: Listed & { name: string };
  tables: Listed & {
    areaId: string;
    label: string;
    token: string;
    turn: Generated<number>;
    /** The party that left last, if it did so by paying while the kitchen still had food to make for it. */
    paidVisitId: string | null;
  };
  stations: Listed & { name: string; hasScreen: boolean };
  categories: Listed & { name: string };
  photos: InBranch & { mimeType: string; bytes: Buffer };
  items: Listed & {
    categoryId: string;
    stationId: string | null;
    name: string;
    price: Kurus;
    vatRate: number;
    course: number | null;
    soldOut: Generated<boolean>;
    description: Generated<string>;
    photoId: string | null;
    alcohol: Generated<boolean>;
    pork: boolean | null;
    allergens: JsonOrNull<Allergen[]>;
    ingredients: string | null;
    calories: number | null;
  };
  optionGroups: InBranch & { itemId: string; name: string; min: number; max: number; sort: number };
  options: InBranch & { groupId: string; name: string; priceDelta: Kurus; sort: number };

  /** One party's stay. It is open exactly while it has an open bill. */
  visits: InBranch & {
    tableId: string | null;
    /** What a party with no table is called. */
    name: string | null;
    waiterId: string | null;
    guestCount: number | null;
    billRequested: Generated<boolean>;
    openedAt: number;
    closedAt: number | null;
    mergedInto: string | null;
  };
  orders: InBranch & {
    /** Where it was ordered. While it is pending, this follows the party. */
    tableId: string | null;
    source: OrderSource;
    status: OrderStatus;
    clientId: string;
    createdBy: string | null;
    takenAt: number;
    createdAt: number;
    businessDate: string;
    /** When it was sent or rejected. Null exactly while it is pending. */
    decidedAt: number | null;
    /** Who approved or rejected a guest's order. */
    decidedBy: string | null;
    rejectReason: RejectReason | null;
    /** What a guest asked for. It becomes order lines on approval. */
    requestedLines: JsonOrNull<SoldLine[]>;
  };
  /** A kitchen card. */
  tickets: InBranch & {
    orderId: string;
    stationId: string;
    course: number;
    firedAt: number | null;
    doneAt: number | null;
  };
  /** What the kitchen makes, and for which party. */
  orderLines: InBranch &
    Omit<SoldLine, 'options'> & {
      orderId: string;
      visitId: string;
      ticketId: string | null;
      options: Json<Option[]>;
      kitchenStatus: KitchenStatus;
      servedAt: number | null;
      voidedQty: Generated<number>;
      /** How many of the voided units a cook has acknowledged. */
      voidSeenQty: Generated<number>;
    };
  requests: InBranch & {
    tableId: string;
    type: RequestType;
    createdAt: number;
    handledAt: number | null;
    handledBy: string | null;
  };

  bills: InBranch & {
    visitId: string;
    number: number;
    status: BillStatus;
    discountType: Generated<DiscountType>;
    discountValue: Generated<number>;
    /** The equal split as last planned. */
    parts: ColumnType<Kurus[], string | undefined, string>;
    writtenOff: Generated<Kurus>;
    mergedInto: string | null;
    openedAt: number;
    printedAt: number | null;
    /** When it was closed or merged. Null exactly while it is open. */
    closedAt: number | null;
    closedBy: string | null;
    // The rest is set exactly while it is closed, so that reports need not add up a year's lines.
    businessDate: string | null;
    closedHour: number | null;
    gross: Kurus | null;
    complimentary: Kurus | null;
    discount: Kurus | null;
    vat: JsonOrNull<VatShare[]>;
  };
  /** Who pays for which units of an order line. */
  billLines: InBranch & {
    billId: string;
    orderLineId: string;
    qty: number;
    complimentary: Generated<boolean>;
    voidKind: VoidKind | null;
  };
  payments: InBranch & {
    billId: string;
    kind: PaymentKind;
    method: PaymentMethod;
    /** What the bill took; negative for a reversal or refund. */
    amount: Kurus;
    tendered: Kurus;
    change: Kurus;
    reference: string | null;
    returnsId: string | null;
    /** Set exactly for cash. */
    shiftId: string | null;
    /** Set exactly for a refund. Any other payment counts on the day that its bill closes. */
    refundDate: string | null;
    createdBy: string;
    createdAt: number;
  };
  shifts: InBranch & {
    userId: string;
    openingFloat: Kurus;
    openedAt: number;
    closedAt: number | null;
    closedBy: string | null;
    /** The business day that it closed in. */
    businessDate: string | null;
    expectedCash: Kurus | null;
    countedCash: Kurus | null;
  };
  cashMovements: InBranch & { shiftId: string; amount: Kurus; reason: string; createdBy: string; createdAt: number };
  /** A finished day's bills, added up ahead of time. It is derived data, and may be deleted at any time. */
  sealedDays: { branchId: string; businessDate: string; stamp: string; sales: Json<Sales> };
  audit: InBranch & {
    action: AuditAction;
    createdAt: number;
    businessDate: string;
    userId: string;
    approvedBy: string | null;
    billId: string | null;
    amount: Kurus | null;
    /** What was acted on, in Turkish: "Masa 4: 2 × Pilav". */
    detail: string;
    reason: string | null;
    /** Whether the guest had already been given the printed bill. */
    afterPrint: boolean;
  };
}

export type Db = Kysely<Schema>;
export type Row<Table extends keyof Schema> = Selectable<Schema[Table]>;
