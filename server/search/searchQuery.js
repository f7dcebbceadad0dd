import { foldName, foldQuery, withoutSpaces } from '@radblatt/shared/names/foldName.js';
import { createNameMatcher, MIN_LETTERS_FOR_TYPO } from '@radblatt/shared/names/matchName.js';
import { townTerms } from './searchTerms.js';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
// This many letters tell names apart well enough to fetch the candidates.
const MAX_CORRECTED_LETTERS = 12;
const MAX_WORDS = 8;
// Shorter words, such as "am" and "der", are often left out or got wrong.
const MIN_KEYWORD_LETTERS = 4;
const HOUSE_NUMBER_OR_POSTCODE = / \d+[a-z]?\b|^\d{4,5} /g;

// "Bad Wörishofen" is the town, before it is a bath in Wörishofen.
const NAMED_TOWN_COST = 0.05;
const UNFINISHED_TOWN_COST = 0.3;
const ANY_ORDER_COST = 0.2;

const COUNTRY_NAMES = ['de', 'en'].map(
  language => new Intl.DisplayNames(language, { type: 'region' }),
);

/** A pasted address often ends in one of these `countries`, which is no part of any name. */
export function withoutCountry(text, countries) {
  const comma = text.lastIndexOf(',');
  const isLastPart = name => foldName(name) === foldName(text.slice(comma + 1));
  const isNamed = country => COUNTRY_NAMES.some(names => isLastPart(names.of(country)));
  return comma > 0 && countries.some(isNamed) ? text.slice(0, comma) : text;
}

/** Every text that one missing, extra, wrong or swapped letter would turn into `typed`. */
function correctionsOf(typed) {
  if (typed.length < MIN_LETTERS_FOR_TYPO) return [];
  return [...typed.slice(0, MAX_CORRECTED_LETTERS)]
    .flatMap((letter, at) => {
      const [before, after] = [typed.slice(0, at), typed.slice(at + 1)];
      // As a prefix, the text without its last letter covers every other change to that letter.
      if (after === '') return [before];
      return [
        before + after[0] + letter + after.slice(1),
        before + after,
        ...LETTERS.flatMap(other => [before + other + after, before + other + letter + after]),
      ];
    })
    .map(correction => correction.slice(0, MAX_CORRECTED_LETTERS));
}

/** Each way to cut folded words in two, since "Poststraße Isny" is a name and a town. */
function pairsOf(spelling) {
  const words = spelling.split(' ');
  return words.slice(1, MAX_WORDS).map((_, index) => ({
    head: words.slice(0, index + 1).join(''),
    tail: words.slice(index + 1).join(''),
  }));
}

// Each of these reads the query in one way, and returns a function that scores `{names, towns}`.

function asName(text) {
  const matchName = createNameMatcher(text);
  return ({ names }) => Math.max(...names.map(matchName));
}

function asNameAndTown(name, town) {
  const matchName = asName(name);
  return place => {
    if (!place.towns.some(spelling => spelling.startsWith(town))) return 0;
    return matchName(place) - (place.towns.includes(town) ? NAMED_TOWN_COST : UNFINISHED_TOWN_COST);
  };
}

function asKeywords(keywords) {
  const matchers = keywords.map(asName);
  return ({ names, towns }) =>
    Math.min(...matchers.map(match => match({ names: [...names, ...towns] }))) - ANY_ORDER_COST;
}

/**
 * Reads what a rider typed. `prefixes` and `pairs` are what to look up first, `guesses()` what to
 * try when they find little, and `match(place)` says from 0 to 1 how well a place fits.
 */
export function readSearchQuery(text) {
  const typed = foldQuery(text);
  const withoutNumbers = typed[0]?.replace(HOUSE_NUMBER_OR_POSTCODE, '') ?? '';
  const spellings = [...new Set([...typed, withoutNumbers])].filter(Boolean);
  const prefixes = [...new Set(spellings.map(withoutSpaces))];
  const pairs = spellings.flatMap(pairsOf);
  const longWords = withoutNumbers
    .split(' ', MAX_WORDS)
    .filter(word => word.length >= MIN_KEYWORD_LETTERS);
  const keywords = longWords.length > 1 ? longWords : [];

  const readings = [
    asName(text),
    asName(withoutNumbers),
    ...pairs.flatMap(({ head, tail }) => [asNameAndTown(head, tail), asNameAndTown(tail, head)]),
    ...(keywords.length > 0 ? [asKeywords(keywords)] : []),
  ];

  return {
    text,
    prefixes,
    pairs,
    guesses: () => [...new Set([...keywords, ...prefixes.flatMap(correctionsOf)])],
    match({ foldedNames, near }) {
      const place = { names: foldedNames, towns: townTerms(near ?? '') };
      return Math.max(...readings.map(match => match(place)));
    },
  };
}
