/** What an unpacked region package holds. docs/package-format.md describes it in full. */

export const PACKAGE_FORMAT_VERSION = 1;

/** Tiles have no extension, because that is how react-native-maps looks for them. */
export function tilePath({ z, x, y }) {
  return `${z}/${x}/${y}`;
}

// Rows are arrays, which halves the text that a phone has to read.
function tableFile(name, columns) {
  return {
    name,
    encode: records => JSON.stringify(records.map(record => columns.map(key => record[key]))),
    decode: text =>
      JSON.parse(text).map(row => {
        const record = {};
        for (let index = 0; index < columns.length; index++) record[columns[index]] = row[index];
        return record;
      }),
  };
}

const PLACE_COLUMNS = ['name', 'type', 'near', 'importance', 'lon', 'lat', 'folded'];

export const PACKAGE_FILES = {
  manifest: { name: 'manifest.json', encode: JSON.stringify, decode: text => JSON.parse(text) },
  places: tableFile('places.json', PLACE_COLUMNS),
  towns: tableFile('towns.json', PLACE_COLUMNS),
  services: tableFile('services.json', ['type', 'name', 'openingHours', 'lon', 'lat']),
};
