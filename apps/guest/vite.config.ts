import { gzipSync } from 'node:zlib';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const MAX_GZIPPED_BYTES = 100_000;

/** Guests load this page once, often on a weak signal, so a build that has grown too heavy fails. */
function scriptBudget(): Plugin {
  return {
    name: 'script-budget',
    writeBundle(_options, bundle) {
      const bytes = Object.values(bundle).reduce(
        (total, file) => total + (file.type === 'chunk' ? gzipSync(file.code).length : 0),
        0,
      );
      if (bytes > MAX_GZIPPED_BYTES)
        this.error(`${bytes} bytes of gzipped JavaScript; the limit is ${MAX_GZIPPED_BYTES}.`);
    },
  };
}

export default defineConfig({
  base: '/m/',
  plugins: [react(), scriptBudget()],
  // Guests bring older phones than Vite's default allows for. These are the first with <dialog>.
  build: { target: ['safari15.4', 'chrome90', 'firefox98'] },
});
