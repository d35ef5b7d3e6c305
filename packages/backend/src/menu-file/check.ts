import type { MenuImportPreview } from '@garson/contract';
import { planImport } from './plan';
import { readMenuFile } from './read';

/** What importing a file into an empty menu would do. It needs no database. */
export async function checkMenuFile(bytes: Uint8Array): Promise<MenuImportPreview> {
  return planImport(await readMenuFile(bytes), { categories: [], stations: [], items: [] }, 0);
}
