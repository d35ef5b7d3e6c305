export const TABLE_STATES = ['free', 'occupied', 'billRequested'] as const;
export type TableState = (typeof TABLE_STATES)[number];

export function tableStateOf(visit: { billRequested: boolean } | null | undefined): TableState {
  if (!visit) return 'free';
  return visit.billRequested ? 'billRequested' : 'occupied';
}

export const ORDER_SOURCES = ['staff', 'qr'] as const;
export type OrderSource = (typeof ORDER_SOURCES)[number];

export const ORDER_STATUSES = ['pending', 'rejected', 'sent', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const REQUEST_TYPES = ['waiter', 'water', 'bill'] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

/** What the floor, the kitchen and paper call a party that has no table. */
export function takeawayLabel(name: string): string {
  return `Gel-al: ${name}`;
}

/** Under a branch's "hold later courses" setting, every course but the order's first waits for Marş. */
export function coursesHeldByDefault(courses: readonly number[], holdLaterCourses: boolean): number[] {
  const first = Math.min(...courses);
  return holdLaterCourses ? [...new Set(courses)].filter((course) => course > first) : [];
}
