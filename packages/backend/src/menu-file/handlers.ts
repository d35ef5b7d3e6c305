import type { Handlers } from '../core/context';
import { menuOf } from '../menu/menu';
import { importMenu } from './apply';

// The spreadsheet libraries are loaded on first use, to keep them out of the server's start-up.
export const menuFileHandlers: Handlers<'menu.previewImport' | 'menu.import' | 'menu.export' | 'menu.template'> = {
  async 'menu.previewImport'(context, { content }) {
    const [{ readMenuFile }, { planImport }] = await Promise.all([import('./read'), import('./plan')]);
    const file = await readMenuFile(Buffer.from(content, 'base64'));
    return planImport(file, (await menuOf(context)).menu, context.branch.setupVersion);
  },

  'menu.import': importMenu,

  async 'menu.export'(context) {
    const { writeMenu } = await import('./export');
    return { fileName: `menu-${context.today}.xlsx`, content: await writeMenu((await menuOf(context)).menu) };
  },

  async 'menu.template'() {
    const { writeTemplate } = await import('./export');
    return { fileName: 'menu-sablonu.xlsx', content: await writeTemplate() };
  },
};
