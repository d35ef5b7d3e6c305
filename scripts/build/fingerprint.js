import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

const notBuilt = /^(\..*|node_modules|dist|android|ios|testing|fixtures|.*\.test\.tsx?)$/;

/**
 * A hash of the names and contents of the source files under `paths`. File times would not do: switching branch and
 * back changes them all.
 * @param {string} base
 * @param {string[]} paths Files and folders, relative to `base`.
 * @returns {string}
 */
export function fingerprint(base, paths) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap((path) => sourceFiles(join(base, path)))) {
    const content = readFileSync(file);
    hash.update(`${relative(base, file)}\0${content.length}\0`).update(content);
  }
  return hash.digest('hex');
}

/**
 * @param {string} path
 * @returns {string[]}
 */
function sourceFiles(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !notBuilt.test(name))
    .sort()
    .flatMap((name) => sourceFiles(join(path, name)));
}
