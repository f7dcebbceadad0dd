export async function readInstalls(database) {
  const rows = await database.all('SELECT region, folder_name, downloaded_at FROM region_installs');
  return rows.map(row => ({
    region: JSON.parse(row.region),
    folderName: row.folder_name,
    downloadedAt: row.downloaded_at,
  }));
}

export function saveInstallStatement({ region, folderName, downloadedAt }) {
  return [
    `INSERT OR REPLACE INTO region_installs (region_id, region, folder_name, downloaded_at)
     VALUES (?, ?, ?, ?)`,
    [region.id, JSON.stringify(region), folderName, downloadedAt],
  ];
}

export function deleteInstallStatement(regionId) {
  return ['DELETE FROM region_installs WHERE region_id = ?', [regionId]];
}

export function amendInstallStatement(folderName, region) {
  return [
    'UPDATE region_installs SET region = ? WHERE folder_name = ?',
    [JSON.stringify(region), folderName],
  ];
}
