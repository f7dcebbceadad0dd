import { foldQuery, withoutSpaces } from '@radblatt/shared/names/foldName.js';
import { createNameMatcher, MIN_LETTERS_FOR_TYPO } from '@radblatt/shared/names/matchName.js';
import { townTerm } from '../publishing/places/searchTerms.js';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
// This many letters tell names apart well enough to fetch the candidates.
const MAX_CORRECTED_LETTERS = 12;
// "Bad Wörishofen" is the town, before it is a bath in Wörishofen.
const NAMED_TOWN_COST = 0.05;
const UNFINISHED_TOWN_COST = 0.3;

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
  return words.slice(1).map((_, index) => ({
    head: words.slice(0, index + 1).join(''),
    tail: words.slice(index + 1).join(''),
  }));
}

function createPairMatcher(name, town) {
  const matchName = createNameMatcher(name);
  return (foldedName, placeTown) => {
    if (!placeTown.startsWith(town)) return 0;
    return matchName(foldedName) - (placeTown === town ? NAMED_TOWN_COST : UNFINISHED_TOWN_COST);
  };
}

/**
 * Reads what a rider typed. `prefixes`, `pairs` and `corrections()` are what to look up, and
 * `match(place)` says from 0 to 1 how well a place that was found fits.
 */
export function readSearchQuery(text) {
  const spellings = foldQuery(text);
  const prefixes = [...new Set(spellings.map(withoutSpaces))];
  const pairs = spellings.flatMap(pairsOf);
  const matchers = [
    createNameMatcher(text),
    ...pairs.flatMap(({ head, tail }) => [
      createPairMatcher(head, tail),
      createPairMatcher(tail, head),
    ]),
  ];

  return {
    prefixes,
    pairs,
    corrections: () => [...new Set(prefixes.flatMap(correctionsOf))],
    match({ foldedNames, near }) {
      const town = near && pairs.length > 0 ? townTerm(near) : '';
      return Math.max(...foldedNames.flatMap(name => matchers.map(matcher => matcher(name, town))));
    },
  };
}
