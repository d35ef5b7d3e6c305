import type { Api, Input, LiveQueryName, Result } from '@garson/contract';
import { NoChoice } from '../world/random';

export interface View<Name extends LiveQueryName = LiveQueryName> {
  name: Name;
  input: Input<Name>;
  data?: Result<Name>;
  /** The code with which the server ended the subscription. */
  refusal?: string;
  stop(): void;
}

/** The live queries that a device shows, one of each name. People act on these, however stale they are. */
export class Screen {
  private readonly api: Api;
  private readonly shown: { [Name in LiveQueryName]?: View<Name> } = {};

  constructor(api: Api) {
    this.api = api;
  }

  views(): View[] {
    return Object.values(this.shown);
  }

  show<Name extends LiveQueryName>(name: Name, input: Input<Name>): void {
    this.hide(name);
    const view: View<Name> = {
      name,
      input,
      stop: this.api.watch(name, input, {
        next: (data) => Object.assign(view, { data }),
        error: ({ code }) => Object.assign(view, { refusal: code }),
      }),
    };
    Object.assign(this.shown, { [name]: view });
  }

  hide(name: LiveQueryName): void {
    this.shown[name]?.stop();
    delete this.shown[name];
  }

  inputOf<Name extends LiveQueryName>(name: Name): Input<Name> {
    const view = this.shown[name];
    if (!view) throw new NoChoice();
    return view.input;
  }

  see<Name extends LiveQueryName>(name: Name): Result<Name> {
    const data = this.shown[name]?.data;
    if (data === undefined) throw new NoChoice();
    return data;
  }
}
