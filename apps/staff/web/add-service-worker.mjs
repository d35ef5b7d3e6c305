// Adds sw.js to an exported web build: node add-service-worker.mjs <folder>
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const folder = process.argv[2];
const files = readdirSync(folder, { recursive: true })
  .filter((file) => /\.(html|js|css|png|ttf|woff2|webmanifest)$/.test(file) && file !== 'sw.js')
  .filter((file) => statSync(join(folder, file)).isFile())
  .sort();

const hash = createHash('sha256');
for (const file of files) hash.update(file).update(readFileSync(join(folder, file)));

const release = {
  id: hash.digest('hex').slice(0, 16),
  paths: files.map((file) => (file === 'index.html' ? '/' : encodeURI(`/${file.split(sep).join('/')}`))),
};
const worker = readFileSync(new URL('service-worker.js', import.meta.url), 'utf8');
writeFileSync(join(folder, 'sw.js'), `const RELEASE = ${JSON.stringify(release)};\n${worker}`);
