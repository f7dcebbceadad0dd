export async function readDownloads(database) {
  const rows = await database.all('SELECT * FROM region_downloads ORDER BY ordinal');
  return rows.map(row => ({
    region: JSON.parse(row.region),
    folderName: row.folder_name,
    ordinal: row.ordinal,
    state: row.failure ? 'failed' : 'queued',
    doneBytes: row.done_bytes,
    failure: row.failure,
  }));
}

export function saveDownloadStatement({ region, folderName, ordinal, doneBytes, failure }) {
  return [
    `INSERT OR REPLACE INTO region_downloads
       (region_id, region, folder_name, ordinal, done_bytes, failure)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [region.id, JSON.stringify(region), folderName, ordinal, doneBytes, failure],
  ];
}

export function deleteDownloadStatement(folderName) {
  return ['DELETE FROM region_downloads WHERE folder_name = ?', [folderName]];
}
