export type NamedRecord = {
  id: string;
  name: string;
  personnelNumber?: string;
  clientName?: string;
  address?: string;
};

/** Returns each record's name by id. A name that occurs twice is followed by the record's details. */
export function createRecordLabels(records: NamedRecord[]): Map<string, string> {
  const countsByName = new Map<string, number>();
  for (const { name } of records) countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
  return new Map(
    records.map(({ id, name, personnelNumber, clientName, address }) => {
      const details = countsByName.get(name) === 1 ? [] : [personnelNumber, clientName, address];
      return [id, [name, ...details].filter(Boolean).join(' · ')];
    }),
  );
}
