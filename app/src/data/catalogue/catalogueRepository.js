export async function readCatalogue(database) {
  const row = await database.first('SELECT regions FROM catalogue');
  return row ? JSON.parse(row.regions) : [];
}

export function saveCatalogueStatement(regions) {
  return [
    'INSERT OR REPLACE INTO catalogue (id, regions) VALUES (1, ?)',
    [JSON.stringify(regions)],
  ];
}
