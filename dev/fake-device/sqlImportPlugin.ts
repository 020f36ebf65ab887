import type { Plugin } from 'vite';

/** Imports a .sql file as a string, as babel-plugin-inline-import does for Metro and Jest. */
export const sqlImportPlugin: Plugin = {
  name: 'sql-import',
  transform: (source, id) =>
    id.endsWith('.sql') ? { code: `export default ${JSON.stringify(source)};`, map: null } : null,
};
