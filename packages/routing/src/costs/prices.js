import { passageOf } from './passage.js';
import {
  CLIMB_COST,
  ENTRY_COST_M,
  SURCHARGE_PER_METRE,
  TRAFFIC_SHARE_BESIDE,
} from './touringCosts.js';

/** What a level edge costs in one direction; Infinity where it is closed. */
export function levelCostM(wayType, isForward, lengthM) {
  const passage = passageOf(wayType, isForward);
  if (passage === 'closed') return Infinity;

  const underWheel = passage === 'ferry' ? 0 : waySurcharge(wayType, isForward);
  return ENTRY_COST_M[passage] + lengthM * (1 + SURCHARGE_PER_METRE.passage[passage] + underWheel);
}

function waySurcharge(wayType, isForward) {
  const { kind, surface, traffic, isSigned } = wayType;
  const company = SURCHARGE_PER_METRE.traffic[traffic] + (SURCHARGE_PER_METRE.kind[kind] ?? 0);
  return (
    (isSigned ? 0 : SURCHARGE_PER_METRE.unsigned) +
    SURCHARGE_PER_METRE.surface[surface] +
    SURCHARGE_PER_METRE.access[accessFor(wayType, isForward)] +
    company * TRAFFIC_SHARE_BESIDE[cyclewayFor(wayType, isForward)]
  );
}

function accessFor({ access, hasSidepathForward, hasSidepathBackward }, isForward) {
  return (isForward ? hasSidepathForward : hasSidepathBackward) ? 'sidepath' : access;
}

// A lone track beside a road serves both directions. A lane serves only its own side's.
function cyclewayFor({ cyclewayLeft, cyclewayRight }, isForward) {
  if (cyclewayLeft === 'track' || cyclewayRight === 'track') return 'track';
  return (isForward ? cyclewayRight : cyclewayLeft) ?? 'none';
}

/** What an even slope costs on top of its length. Going down is free. */
export function climbCostM(riseM, lengthM) {
  if (!(riseM > 0)) return 0;
  const percent = Math.min((100 * riseM) / lengthM, CLIMB_COST.maxPercent);
  const steepness = Math.max(0, percent - CLIMB_COST.easyPercent);
  return riseM * (CLIMB_COST.gentleM + CLIMB_COST.steepM * steepness);
}
