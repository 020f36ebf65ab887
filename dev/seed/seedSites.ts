import type { ApiClient, Schemas } from '@klarzeit/common';
import type { SeedContext } from './context';
import { clients, importedSitesCsv } from './sampleCompany';
import { sampleSites } from './sampleSites';

const query = { includeDeleted: true };

/** Creates the missing clients and sites, and returns the sample sites that are not deleted. */
export async function seedSites(api: ApiClient): Promise<Schemas['Site'][]> {
  const existingClients = (await api.get('/clients', { query })).items;
  for (const body of Object.values(clients)) {
    if (!existingClients.some(({ name }) => name === body.name))
      await api.post('/clients', { body });
  }

  const existingSites = (await api.get('/sites', { query })).items;
  const sites = [];
  for (const { site: body } of sampleSites) {
    sites.push(
      existingSites.find(({ name }) => name === body.name) ?? (await api.post('/sites', { body })),
    );
  }
  return sites.filter(site => !site.deleted);
}

/** The import itself skips the rows that are already present. */
export async function importSites({ api }: SeedContext): Promise<void> {
  const body = new FormData();
  body.set('file', new File([importedSitesCsv], 'Neue Objekte.csv'));
  await api.post('/imports/{kind}', { path: { kind: 'sites' }, body });
}
