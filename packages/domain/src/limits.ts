/** Input past these is refused. Each is well above what a restaurant needs. */
export const LIMITS = {
  /** One order, payment, float or count, in kuruş: ₺100 million. */
  amount: 10_000_000_000,
  /** One item or option, in kuruş: ₺1 million. */
  price: 100_000_000,
  qty: 999,
  linesPerOrder: 200,
  optionsPerLine: 50,
  groupsPerItem: 20,
  courses: 4,
  guests: 500,
  splitParts: 20,
  noteLength: 140,
  nameLength: 80,
  descriptionLength: 500,
  calories: 20_000,
  photoBytes: 512 * 1024,
  /** A photo's width or height. */
  photoPixels: 4096,
  menuFileItems: 5000,
  menuFileBytes: 5 * 1024 * 1024,
  /** The longest range of one report: three years. */
  reportDays: 1096,
  passwordLength: 200,
  bodyBytes: 256 * 1024,
  socketMessageBytes: 8 * 1024,
  subscriptionsPerSocket: 64,
  socketMessagesPerHeartbeat: 256,
  socketsPerToken: 50,
  /** Sockets that nobody has signed in on, such as guests' phones: from one address, and in all. */
  strangerSocketsPerAddress: 500,
  strangerSockets: 5000,
  /** Sign-ins from new devices that may wait for their password to be checked. */
  waitingSignIns: 64,
  /** Levels of arrays and objects in a request. */
  nesting: 12,
  /** For each token, table or, before signing in, device or address. */
  requestsPerTenSeconds: 500,
  /** For each table. Even one that is refused is written down. */
  guestCommandsPerTenSeconds: 40,
} as const;
