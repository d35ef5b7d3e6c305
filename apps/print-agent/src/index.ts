export { runPrintAgent } from './agent';
