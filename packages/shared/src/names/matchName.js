import { foldQuery, nameTails, withoutSpaces } from './foldName.js';

/** In anything shorter, one wrong letter is more likely another name. */
export const MIN_LETTERS_FOR_TYPO = 5;

const WHOLE_NAME = 1;
const WHOLE_WORDS = 0.93;
const PART_OF_A_WORD = 0.65;
const LATER_WORD_COST = 0.17;
const TYPO_COST = 0.45;

/** How many letters of `text` the rider meant, if `typed` is its start but for one typo; else 0. */
function lettersMeant(typed, text) {
  let at = 0;
  while (at < typed.length && typed[at] === text[at]) at += 1;
  const restMatches = (typedFrom, textFrom) => text.startsWith(typed.slice(typedFrom), textFrom);

  const isSwapped = typed[at] === text[at + 1] && typed[at + 1] === text[at];
  if (isSwapped && restMatches(at + 2, at + 2)) return typed.length;
  if (restMatches(at, at + 1)) return typed.length + 1;
  if (at < text.length && restMatches(at + 1, at + 1)) return typed.length;
  return restMatches(at + 1, at) ? typed.length - 1 : 0;
}

function scoreCompleteness(lettersLeft, tails) {
  if (lettersLeft === 0) return WHOLE_NAME;
  return tails.some(tail => tail.length === lettersLeft) ? WHOLE_WORDS : PART_OF_A_WORD;
}

function scoreTail(typed, tail, tails) {
  if (tail.startsWith(typed)) return scoreCompleteness(tail.length - typed.length, tails);
  const meant = typed.length >= MIN_LETTERS_FOR_TYPO ? lettersMeant(typed, tail) : 0;
  return meant > 0 ? scoreCompleteness(tail.length - meant, tails) - TYPO_COST : 0;
}

/**
 * A function that says how well a folded name matches the query, from 0 (not at all) to 1 (the
 * whole name). Whole words beat a prefix, the first word beats a later one, and a typo costs most.
 */
export function createNameMatcher(query) {
  const spellings = foldQuery(query).map(withoutSpaces);

  return foldedName => {
    const tails = nameTails(foldedName);
    let best = 0;
    for (const typed of spellings) {
      for (const tail of tails) {
        const cost = tail === tails[0] ? 0 : LATER_WORD_COST;
        best = Math.max(best, scoreTail(typed, tail, tails) - cost);
      }
    }
    return best;
  };
}
