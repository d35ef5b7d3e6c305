import { readdirSync, readFileSync } from 'node:fs';
import { operations } from '@garson/contract';
import { expect, test } from 'vitest';
import { PLAYS } from './plays';
import { NOT_PLAYED } from './plays/not-played';

test('every command of the contract is either played, or listed in plays/not-played.ts with a reason', () => {
  const commands = Object.entries(operations).flatMap(([name, { kind }]) => (kind === 'command' ? name : []));

  expect([...Object.keys(PLAYS), ...Object.values(NOT_PLAYED).flat()].sort()).toEqual(commands.sort());
});

test('the auditor takes nothing but types from outside its own folder', () => {
  const folder = new URL('./audit/', import.meta.url);
  const source = readdirSync(folder).map((file) => readFileSync(new URL(file, folder), 'utf8'));
  const imported = [...source.join('\n').matchAll(/^(?:import|export) (?!type )[^;]*? from '(.+)';$/gm)];

  expect(new Set(imported.map(([, from]) => from).filter((from) => !/^\.\/[\w-]+$/.test(from ?? '')))).toEqual(
    new Set(['node:util']),
  );
});
