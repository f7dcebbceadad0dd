import { LETTERING, measureText, shortName, wrapName } from './lettering.js';
import { optionAt, optionsAround } from './options.js';

const PEAK_SIGN_DP = [7, 7];

const RULES_BY_TYPE = {
  city: { gaps: [2, 12, 24] },
  town: { gaps: [2, 10, 18, 28] },
  village: { gaps: [3, 9, 16] },
  suburb: { gaps: [2, 10, 18], spacing: { minorPlace: 60 }, maxInk: 45 },
  hamlet: { gaps: [3, 7], spacing: { minorPlace: 66 }, maxInk: 10 },
  largeLake: { gaps: [6, 14] },
  lake: { gaps: [6, 14], spacing: { lake: 60 }, maxInk: 20 },
};

/** The name of a settlement or lake: on it, or beside it where that hides less of the network. */
export function nameWish({ type, name, point }) {
  const { gaps, ...limits } = RULES_BY_TYPE[type];
  function listOptions() {
    const mark = { kind: type, text: wrapName(shortName(name)) };
    const size = measureText(mark.text, LETTERING[type]);
    return [optionAt(point, size, mark), ...optionsAround(point, size, mark, gaps)];
  }
  return { anchor: point, listOptions, ...limits };
}

export function peakWish({ name, ele, point }) {
  function listOptions() {
    const mark = {
      kind: 'peak',
      text: [wrapName(shortName(name)), ele].filter(Boolean).join('\n'),
    };
    const sign = optionAt(point, PEAK_SIGN_DP, { kind: 'summit' });
    return optionsAround(point, measureText(mark.text, LETTERING.peak), mark, [5]).map(option => ({
      marks: [...sign.marks, ...option.marks],
      boxes: [...sign.boxes, ...option.boxes],
      cost: option.cost,
    }));
  }
  return { anchor: point, listOptions, spacing: { peak: 100 }, maxInk: 20 };
}
