import type { Api, CommandName, DailyReport, Input, OperationName, Result } from '@garson/contract';
import { mustEqual, mustHold } from './finding';

/** One thing that a person asked for, however many times it was sent, and what their device was told. */
export interface Entry<Name extends CommandName = CommandName> {
  name: Name;
  input: Input<Name>;
  askedAt: number;
  /** The device has it on disk, and must not rest until it is confirmed or refused. */
  promised: boolean;
  confirmed?: Result<Name>;
  /** The code of a refusal that the device took as final. */
  refused?: string;
}

/** The devices' side of the story. */
export class Ledger {
  readonly reports: { askedAt: number; report: DailyReport }[] = [];
  private readonly byClientId = new Map<string, Entry>();
  private readonly now: () => number;
  private readonly contradictions: { first: Entry; later: unknown }[] = [];

  constructor(now: () => number) {
    this.now = now;
  }

  get size(): number {
    return this.byClientId.size;
  }

  all(): Entry[] {
    return [...this.byClientId.values()];
  }

  of<Name extends CommandName>(...names: Name[]): Entry<Name>[] {
    return this.all().filter((entry): entry is Entry<Name> => names.some((name) => name === entry.name));
  }

  promise<Name extends CommandName>(name: Name, input: Input<Name>): void {
    this.entryFor(name, input).promised = true;
  }

  /** The same `Api`, with all that it asks and hears written down. */
  listenTo<Client extends Api>(api: Client): Client {
    const call = async (name: OperationName, input: Input<OperationName>) => {
      const askedAt = this.now();
      const entry = 'clientId' in input ? this.entryFor(name as CommandName, input as Input<CommandName>) : undefined;
      try {
        const result = await api.call(name, input);
        if (name === 'reports.daily') this.reports.push({ askedAt, report: result as DailyReport });
        if (entry) this.hear(entry, { confirmed: result as Result<CommandName> });
        return result;
      } catch (failure) {
        const { isFinal, code } = failure as { isFinal?: boolean; code?: string };
        if (entry && isFinal) this.hear(entry, { refused: code });
        throw failure;
      }
    };
    return { ...api, call };
  }

  checkAnswers(): void {
    mustEqual(this.contradictions, [], 'Every copy of a command gets the same answer');
    for (const entry of this.all()) {
      mustHold(!entry.promised || entry.confirmed || entry.refused, 'What a device saved is settled in the end', entry);
      mustHold(entry.refused !== 'clientIdConflict', 'A device never reuses a clientId for other input', entry);
    }
  }

  private hear(entry: Entry, answer: Pick<Entry, 'confirmed' | 'refused'>): void {
    const earlier = entry.confirmed ?? entry.refused;
    if (earlier === undefined) Object.assign(entry, answer);
    else if (JSON.stringify(earlier) !== JSON.stringify(answer.confirmed ?? answer.refused)) {
      this.contradictions.push({ first: entry, later: answer });
    }
  }

  private entryFor(name: CommandName, input: Input<CommandName>): Entry {
    const entry = this.byClientId.get(input.clientId) ?? { name, input, askedAt: this.now(), promised: false };
    this.byClientId.set(input.clientId, entry);
    return entry;
  }
}

/** Confirmed happened once, refused never, and what got no answer at most once. */
export function mustHaveHappened(times: number, entries: readonly Entry[], what: string): void {
  const atLeast = entries.filter(({ confirmed }) => confirmed).length;
  const atMost = entries.filter(({ refused }) => !refused).length;
  mustHold(times >= atLeast, `A confirmed ${what} is stored`, { times, entries });
  mustHold(times <= atMost, `No ${what} is stored twice, or after being refused`, { times, entries });
}
