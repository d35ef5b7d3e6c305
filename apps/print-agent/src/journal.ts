import { randomUUID } from 'node:crypto';
import { appendFile, mkdir, open, readdir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { hasCode } from './errors';

const KEEP_NOTES_MS = 2 * 24 * 60 * 60 * 1000;
const PRINTED = '\nprinted';

export interface Attempt {
  jobId: string;
  attempt: number;
}

/** `writing` is another agent on this folder, at work now. `interrupted` began writing and never finished. */
type Note = 'none' | 'writing' | 'interrupted' | 'printed';

/** What this computer has sent to its printers, kept on disk so that no crash makes it send a job twice. */
export interface Journal {
  /** Tells the server that a restarted agent still knows what became of the jobs that it had claimed. */
  readonly id: string;
  read(attempt: Attempt): Promise<Note>;
  /** Resolves once the note is on disk. False if the attempt was begun before, by whichever process. */
  begin(attempt: Attempt): Promise<boolean>;
  markPrinted(attempt: Attempt): Promise<void>;
  prune(now: number): Promise<void>;
}

async function createOnce(folder: string, name: string, content: string): Promise<boolean> {
  try {
    const file = await open(join(folder, name), 'wx', 0o600);
    await file
      .writeFile(content)
      .then(() => Promise.all([file.sync(), syncFolder(folder)]))
      .finally(() => file.close());
    return true;
  } catch (error) {
    if (hasCode(error, 'EEXIST')) return false;
    throw error;
  }
}

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder, and NTFS journals new names by itself.
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

function isAnotherLiveProcess(pid: number): boolean {
  if (!(pid > 0) || pid === process.pid) return false;
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

export async function openJournal(dataDir: string, leaseMs: number): Promise<Journal> {
  const folder = join(dataDir, 'journal');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // The id is a file's name, not its content, so that it is never seen half written.
  const findId = async () => (await readdir(folder)).sort().find((name) => name.endsWith('.id'));
  if ((await findId()) === undefined) await createOnce(folder, `${randomUUID()}.id`, '');
  const id = (await findId())?.slice(0, -'.id'.length);
  if (id === undefined) throw new Error(`Cannot keep a journal in ${folder}`);

  const nameOf = ({ jobId, attempt }: Attempt) => `${encodeURIComponent(jobId)}-${attempt}.job`;

  return {
    id,

    async read(attempt) {
      const path = join(folder, nameOf(attempt));
      try {
        const content = await readFile(path, 'utf8');
        if (content.endsWith(PRINTED)) return 'printed';
        // After a reboot the pid may be some other program's, but no write outlasts its lease.
        const isRecent = Date.now() - (await stat(path)).mtimeMs < leaseMs;
        return isRecent && (content === '' || isAnotherLiveProcess(Number(content))) ? 'writing' : 'interrupted';
      } catch (error) {
        if (hasCode(error, 'ENOENT')) return 'none';
        throw error;
      }
    },

    begin: (attempt) => createOnce(folder, nameOf(attempt), `${process.pid}`),

    // Not synced: if a power cut loses this mark, the job is only reported as "may have printed".
    markPrinted: (attempt) => appendFile(join(folder, nameOf(attempt)), PRINTED),

    async prune(now) {
      for (const name of (await readdir(folder)).filter((each) => each.endsWith('.job'))) {
        const path = join(folder, name);
        if (now - (await stat(path)).mtimeMs > KEEP_NOTES_MS) await rm(path, { force: true });
      }
    },
  };
}
