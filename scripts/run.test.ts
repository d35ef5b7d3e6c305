import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { fromRoot } from './checkout/paths.js';

test.each(['scripts/run.js', 'bin/garson-pos.js'])('%s gives too old a Node one line', (entry) => {
  const pretend = "data:text/javascript,Object.defineProperty(process.versions,'node',{value:'20.18.3'})";
  const { status, stdout, stderr } = spawnSync(process.execPath, ['--import', pretend, fromRoot(entry), 'build'], {
    encoding: 'utf8',
  });
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toMatch(/^.*20\.19.*20\.18\.3.*\n$/);
});
