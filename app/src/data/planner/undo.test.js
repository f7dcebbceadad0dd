import { configureStore } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { north, routeBetween } from '../../../test/plans.js';
import { systemSlice } from '../system/systemSlice.js';
import { editPlan } from './editPlan.js';
import * as edits from './edits.js';
import { plannerSlice, redone, selectPlan, undone } from './plannerSlice.js';

/** The planner on a router that replies only when told to, in any order. */
function startPlanner() {
  const waiting = [];
  let requestCount = 0;
  const call = (endpoint, { body }) => {
    requestCount++;
    return new Promise((resolve, reject) => waiting.push({ body, resolve, reject }));
  };
  const { dispatch, getState } = configureStore({
    reducer: { planner: plannerSlice.reducer, system: systemSlice.reducer },
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { api: { call } } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  async function reply(pick, isFound) {
    const [{ body, resolve, reject }] = waiting.splice(pick % waiting.length, 1);
    if (isFound) resolve(routeBetween(body));
    else reject({ reason: 'timeout' });
    await new Promise(setImmediate);
  }

  const plan = () => selectPlan(getState());
  return { dispatch, plan, reply, waiting, requestCount: () => requestCount };
}

function editFor({ kind, pick, position, isYes }, { waypoints, legs }) {
  if (kind === 'append' || legs.length === 0) {
    return edits.appendWaypoint({ position }, { isStraight: !isYes });
  }
  return {
    move: edits.moveWaypoint(pick % waypoints.length, position),
    remove: edits.removeWaypoint(pick % waypoints.length),
    insert: edits.insertWaypoint(pick % legs.length, position),
    redraw: edits.redrawLeg(pick % legs.length, { isStraight: isYes }),
    reverse: edits.reversePlan,
  }[kind];
}

/** What the rider decided, without what the router has added since. */
const outlineOf = ({ waypoints, legs }) => ({
  positions: waypoints.map(({ position }) => position.slice(0, 2)),
  legIds: legs.map(leg => leg.id),
});

/** Plays the steps, and keeps its own history: a list of outlines and a place in it. */
async function play(steps, afterStep = () => {}) {
  const planner = startPlanner();
  let history = [outlineOf(planner.plan())];
  let place = 0;
  for (const step of steps) {
    if (step.kind === 'undo') {
      planner.dispatch(undone());
      place = Math.max(0, place - 1);
    } else if (step.kind === 'redo') {
      planner.dispatch(redone());
      place = Math.min(history.length - 1, place + 1);
    } else if (step.kind === 'reply') {
      if (planner.waiting.length > 0) await planner.reply(step.pick, step.isYes);
    } else {
      planner.dispatch(editPlan(editFor(step, planner.plan())));
      history = [...history.slice(0, ++place), outlineOf(planner.plan())];
    }
    afterStep(planner.plan(), history[place]);
  }
  return planner;
}

const EDIT_KINDS = ['append', 'move', 'remove', 'insert', 'redraw', 'reverse'];

const anyStep = fc.record({
  kind: fc.oneof(fc.constantFrom(...EDIT_KINDS), fc.constantFrom('undo', 'redo', 'reply')),
  pick: fc.nat(100),
  position: fc.nat(100).map(north),
  isYes: fc.boolean(),
});

// No more steps than the waypoint limit, so that no edit is refused.
const holdsForAnySteps = check =>
  fc.assert(fc.asyncProperty(fc.array(anyStep, { maxLength: 25, size: 'max' }), check), {
    seed: 75_000,
    numRuns: 150,
  });

test('undo and redo walk through exactly the plans that the edits made', () =>
  holdsForAnySteps(async steps => {
    await play(steps, (plan, expected) => expect(outlineOf(plan)).toEqual(expected));
  }));

test('however late a reply comes, each routed line joins its own two waypoints', () =>
  holdsForAnySteps(async steps => {
    await play(steps, (plan, { positions }) => {
      const routedLegs = plan.legs.filter(leg => leg.mode === 'routed');
      const lineEnds = routedLegs.map(leg => leg.track.geometry.map(point => point.slice(0, 2)));
      const ownWaypoints = routedLegs.map(leg =>
        positions.slice(plan.legs.indexOf(leg)).slice(0, 2),
      );
      expect(lineEnds).toEqual(ownWaypoints);
    });
  }));

test('once all replies are in, undoing everything never waits for the network', () =>
  holdsForAnySteps(async steps => {
    const planner = await play(steps);
    while (planner.waiting.length > 0) await planner.reply(0, true);
    const requestCount = planner.requestCount();

    const modesSeen = steps.flatMap(() => {
      planner.dispatch(undone());
      return planner.plan().legs.map(leg => leg.mode);
    });

    expect(modesSeen).not.toContain('routing');
    expect(planner.requestCount()).toBe(requestCount);
  }));
