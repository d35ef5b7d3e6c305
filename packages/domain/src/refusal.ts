/** Every way in which the system says no, with its HTTP status. Codes are stable; messages may change. */
export const REFUSAL_STATUS = {
  invalidInput: 400,
  unreadableFile: 400,

  wrongCredentials: 401,
  inactiveUser: 401,
  signedOut: 401,

  forbidden: 403,
  approvalRequired: 403,
  wrongPin: 403,

  notFound: 404,

  clientIdConflict: 409,
  codeTaken: 409,
  nameTaken: 409,
  limitReached: 409,
  stationInUse: 409,
  branchInUse: 409,
  dayInProgress: 409,
  menuNotEmpty: 409,
  usernameTaken: 409,
  lastOwner: 409,
  soldOut: 409,
  itemRemoved: 409,
  priceChanged: 409,
  invalidOptions: 409,
  waiterOnly: 409,
  tooManyUnits: 409,
  orderingPaused: 409,
  orderDecided: 409,
  visitClosed: 409,
  tableFree: 409,
  tableOccupied: 409,
  invalidMove: 409,
  tooFewUnits: 409,
  billNotOpen: 409,
  balanceChanged: 409,
  overpayment: 409,
  belowPaid: 409,
  menuChanged: 409,
  categoryInUse: 409,
  shiftRequired: 409,
  shiftAlreadyOpen: 409,
  shiftClosed: 409,
  notEnoughCash: 409,
  balanceDue: 409,
  invalidSplit: 409,
  lineVoided: 409,
  billNotClosed: 409,
  wrongDay: 409,
  alreadyReturned: 409,
  noPrinter: 409,
  printJobSettled: 409,
  printSetupConflict: 409,

  tooLarge: 413,
  tooManyRequests: 429,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** A definite no. The message is a Turkish sentence that names the cause, fit to show as it is. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: RefusalCode;
  /** The position of the order line at fault, where one is. */
  readonly lineIndex: number | undefined;

  constructor(code: RefusalCode, message: string, lineIndex?: number) {
    super(message);
    this.code = code;
    this.lineIndex = lineIndex;
  }

  get status(): number {
    return REFUSAL_STATUS[this.code];
  }

  /**
   * Whether this settles the command for good, so that another try needs a new `clientId`.
   * After a 401, 403 or 429 the command may still go through, or already have.
   */
  get isFinal(): boolean {
    return ![401, 403, 429].includes(this.status);
  }

  toJSON(): { code: RefusalCode; message: string; lineIndex?: number } {
    return { code: this.code, message: this.message, lineIndex: this.lineIndex };
  }
}

export function isRefusalCode(code: unknown): code is RefusalCode {
  return typeof code === 'string' && Object.keys(REFUSAL_STATUS).includes(code);
}
