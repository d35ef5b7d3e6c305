import type { Floor } from '@garson/contract';

export type Area = Floor['areas'][number];
export type Table = Area['tables'][number];
