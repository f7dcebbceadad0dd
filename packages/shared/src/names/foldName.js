// Letters that Unicode does not take apart into a base letter and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'a', œ: 'o', ø: 'o', ł: 'l', đ: 'd' };

function foldLetters(text) {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’`]/g, '')
    .replace(/[ßæœøłđ]/g, letter => PLAIN_LETTERS[letter])
    .replace(/([aou])e+/g, '$1')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

// The Dutch words become the German ones, since they share their abbreviations.
function spellOut(words) {
  return words
    .replace(/\b(st|sint)\b/g, 'sankt')
    .replace(/\bhbf\b/g, 'hauptbahnhof')
    .replace(/\bbh?f\b/g, 'bahnhof')
    .replace(/ ?str(asse|aat?)?\b/g, 'strasse');
}

/**
 * One spelling for all the ways to write a name: lower-case ASCII words with abbreviations spelled
 * out. "Füssen", "Fuessen" and "FUSSEN" all become "fussen".
 */
export function foldName(name) {
  return spellOut(foldLetters(name));
}

/**
 * The folded spellings of what someone has typed so far. There are two where the last word could be
 * an abbreviation or unfinished: "Bad St" leads to "Bad Sankt Leonhard" and to "Bad Steben".
 */
export function foldQuery(query) {
  const words = foldLetters(query).split(' ');
  const unfinished = `${spellOut(words.slice(0, -1).join(' '))} ${words[words.length - 1]}`;
  return [...new Set([foldName(query), unfinished.trim()])].filter(Boolean);
}

/** Names are compared without spaces, since people write both "Neu Ulm" and "Neuulm". */
export function withoutSpaces(foldedName) {
  return foldedName.replace(/ /g, '');
}

/** The name from each of its words on: "bad worishofen" gives "badworishofen" and "worishofen". */
export function nameTails(foldedName) {
  const words = foldedName.split(' ');
  return words.map((_, index) => words.slice(index).join(''));
}
