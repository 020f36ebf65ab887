/** Joins the per-resource files in server/openapi/ into the contract, server/openapi.yaml. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parse, stringify } from 'yaml';

type Definitions = Record<string, unknown>;
type Document = { paths: Definitions; components: Record<string, Definitions> };

const sourceDirectory = 'server/openapi';
const baseFileName = 'base.yaml';
const header = `# Generated from ${sourceDirectory}/ by "npm run generate". DO NOT EDIT.\n`;

function readDocument(fileName: string): Document {
  return parse(readFileSync(`${sourceDirectory}/${fileName}`, 'utf8')) as Document;
}

function addDefinitions(target: Definitions, source: Definitions, fileName: string): void {
  for (const [name, definition] of Object.entries(source)) {
    if (name in target) throw new Error(`${fileName} redefines "${name}"`);
    target[name] = definition;
  }
}

const contract = readDocument(baseFileName);
for (const fileName of readdirSync(sourceDirectory).sort()) {
  if (fileName === baseFileName) continue;
  const { paths, components = {} } = readDocument(fileName);
  addDefinitions(contract.paths, paths, fileName);
  for (const [section, definitions] of Object.entries(components)) {
    addDefinitions((contract.components[section] ??= {}), definitions, fileName);
  }
}
writeFileSync(
  'server/openapi.yaml',
  header + stringify(contract, { aliasDuplicateObjects: false, lineWidth: 100 }),
);
