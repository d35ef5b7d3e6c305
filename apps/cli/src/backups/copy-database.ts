import { rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { putInPlace, withFile } from '../data/sqlite-file';
import { freeBytesIn, unfinishedPath } from './backup-files';

/** Left free after a copy, so that a backup is never what makes an order fail. */
const SPARE_BYTES = 64 * 1024 * 1024;

function failure(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

/**
 * Copies one consistent moment of a database, while others go on writing to it. The copy gets its name only once it
 * has been checked and is on disk. This blocks its thread for as long as it takes.
 */
export function copyDatabase(source: string, target: string, unfinished: string = unfinishedPath(target)): void {
  try {
    withFile(
      source,
      (db) => {
        const bytes = db
          .prepare('select page_count * page_size from pragma_page_count, pragma_page_size')
          .pluck()
          .get();
        if (freeBytesIn(dirname(target)) < Number(bytes) + SPARE_BYTES)
          throw failure('ENOSPC', 'diskte yeterli boş yer yok');
        db.prepare('VACUUM INTO ?').run(unfinished);
      },
      { readonly: true },
    );
    const verdict = withFile(unfinished, (db) => db.pragma('integrity_check(1)', { simple: true }));
    if (verdict !== 'ok') throw failure('SQLITE_CORRUPT', String(verdict));
    putInPlace(unfinished, target);
  } finally {
    rmSync(unfinished, { force: true });
  }
}
