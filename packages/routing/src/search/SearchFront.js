import FlatQueue from 'flatqueue';
import { IMPASSABLE } from '../graph/arcs.js';

/**
 * The state of one Dijkstra search: what each junction costs so far, and which is next. It is made
 * once and reset between searches, which takes only as long as the last search was large.
 */
export class SearchFront {
  constructor(junctionCount) {
    this.costTo = new Int32Array(junctionCount).fill(IMPASSABLE);
    this.reached = [];
    this.queue = new FlatQueue();
  }

  reset() {
    while (this.reached.length > 0) this.costTo[this.reached.pop()] = IMPASSABLE;
    this.queue.clear();
  }

  /** Notes a way to a junction, and tells whether it is the cheapest so far. */
  reach(junction, cost) {
    if (cost >= this.costTo[junction]) return false;
    if (this.costTo[junction] === IMPASSABLE) this.reached.push(junction);
    this.costTo[junction] = cost;
    this.queue.push(junction, cost);
    return true;
  }

  /** The cost of the junction that `settleNext` would return; IMPASSABLE if none is left. */
  nextCost() {
    return this.queue.length > 0 ? this.queue.peekValue() : IMPASSABLE;
  }

  /** Takes the cheapest waiting junction, whose cost is now final. */
  settleNext() {
    const { queue, costTo } = this;
    const junction = queue.pop();
    // A junction that was reached again more cheaply has left its older entry in the queue.
    while (queue.length > 0 && queue.peekValue() > costTo[queue.peek()]) queue.pop();
    return junction;
  }
}
