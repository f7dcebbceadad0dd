import { hash } from 'node:crypto';
import { inTransaction } from '../database/inTransaction.js';

function savePackage(client, regionId, built) {
  const file = [built.sha256, built.bytes, built.formatVersion, JSON.stringify(built.parts)];
  const map = [built.dataDate, built.centre, built.drawnBbox, built.drawnKm2];
  return client.query(
    `INSERT INTO packages (region_id, version, sha256, bytes, format_version, parts,
       data_date, centre, drawn_bbox, drawn_km2)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT DO NOTHING`,
    [regionId, built.version, ...file, ...map],
  );
}

function saveRegion(client, region, { version, toursSha256 }) {
  const { id, name, country, bbox, freeOffer, productId } = region;
  return client.query(
    `INSERT INTO regions (id, name, country, bbox, free_offer, product_id, version, tours_sha256)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE SET name = $2, country = $3, bbox = $4, free_offer = $5,
       product_id = $6, version = $7, tours_sha256 = $8`,
    [id, name, country, bbox, freeOffer, productId, version, toursSha256],
  );
}

async function replaceTours(client, regionId, toursJson) {
  await client.query('DELETE FROM tours WHERE region_id = $1', [regionId]);
  await client.query(
    `INSERT INTO tours (id, region_id, tour)
     SELECT tour ->> 'id', $1, tour FROM json_array_elements($2) AS tour`,
    [regionId, toursJson],
  );
}

/** The publisher's side of the catalogue. */
export function createReleaseRepository(pool) {
  return {
    /** The package that the catalogue offers for a region, or null. */
    async findLivePackage(regionId) {
      const { rows } = await pool.query(
        `SELECT version, sha256, drawn_km2 AS "drawnKm2"
         FROM packages WHERE region_id = $1 ORDER BY version DESC LIMIT 1`,
        [regionId],
      );
      return rows[0] ?? null;
    },

    /** Replaces a region's entry, package and tours, all at once. */
    saveRelease({ region, built, tours }) {
      const toursJson = JSON.stringify(tours);
      const toursSha256 = hash('sha256', toursJson);
      return inTransaction(pool, async client => {
        await savePackage(client, region.id, built);
        await saveRegion(client, region, { version: built.version, toursSha256 });
        await replaceTours(client, region.id, toursJson);
      });
    },

    /** Forgets a region's packages below a version, and gives their versions. */
    async deletePackagesBelow(regionId, version) {
      const { rows } = await pool.query(
        'DELETE FROM packages WHERE region_id = $1 AND version < $2 RETURNING version',
        [regionId, version],
      );
      return rows.map(row => row.version);
    },
  };
}
