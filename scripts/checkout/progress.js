/** A failure whose message says all there is to say, so no stack is printed. */
export class TaskFailure extends Error {}

/**
 * Runs one step of a task, and reports its start and duration on standard error.
 * @template T
 * @param {string} title
 * @param {() => Promise<T>} work
 * @returns {Promise<T>}
 */
export async function step(title, work) {
  const startedAt = performance.now();
  console.error(`… ${title}`);
  const result = await work();
  console.error(`✓ ${title} (${((performance.now() - startedAt) / 1000).toFixed(1)} s)`);
  return result;
}
