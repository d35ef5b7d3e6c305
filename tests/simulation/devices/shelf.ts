import type { AppRun } from './app-run';

const MEAN_WRITE_MS = 30;

/** Something that a device stores. Writes land in order, and those that have not landed are lost with the app. */
export class Shelf<Value> {
  private readonly stored = new Map<string, Value>();
  private writing: { app: AppRun; done: Promise<void> } | undefined;

  values(): Value[] {
    return [...this.stored.values()];
  }

  write(app: AppRun, change: (stored: Map<string, Value>) => unknown): Promise<void> {
    const earlier = this.writing?.app === app ? this.writing.done : Promise.resolve();
    const done = earlier.then(() => app.sleep(2 * MEAN_WRITE_MS * app.random())).then(() => void change(this.stored));
    this.writing = { app, done };
    return done;
  }
}
