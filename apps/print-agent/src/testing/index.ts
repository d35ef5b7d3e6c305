export { decodeJob } from './decode';
export { type FakePrinter, startFakePrinter } from './fake-printer';
