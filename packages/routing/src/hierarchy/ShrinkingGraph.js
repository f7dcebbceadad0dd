import { IMPASSABLE } from '../graph/arcs.js';
import { GrowingTable } from '../GrowingTable.js';

// A link holds the cheapest arc out to one neighbour, and the cheapest in from it.
const LINK_COLUMNS = {
  neighbour: Int32Array,
  arcOut: Int32Array,
  costOut: Int32Array,
  arcIn: Int32Array,
  costIn: Int32Array,
};

/**
 * The graph while it is being contracted. A junction's links are the rows of `links` from
 * `firstLink[junction]` up to `endLink[junction]`, with room to grow up to `endOfRoom[junction]`.
 */
export class ShrinkingGraph {
  /** Starts with no links, and room for one for each exit. */
  constructor(exits) {
    this.junctionCount = exits.first.length - 1;
    this.firstLink = exits.first.slice(0, -1);
    this.endLink = exits.first.slice(0, -1);
    this.endOfRoom = exits.first.slice(1);
    this.links = new GrowingTable(LINK_COLUMNS);
    this.links.addRows(exits.arc.length);
  }

  linkCountOf(junction) {
    return this.endLink[junction] - this.firstLink[junction];
  }

  /** Adds an arc between two different junctions, unless there is one as cheap already. */
  addArc({ arc, source, target, cost }) {
    const linkOut = this.ensureLink(source, target);
    const linkIn = this.ensureLink(target, source);
    if (cost >= this.links.costOut[linkOut]) return;
    this.links.arcOut[linkOut] = arc;
    this.links.costOut[linkOut] = cost;
    this.links.arcIn[linkIn] = arc;
    this.links.costIn[linkIn] = cost;
  }

  /** Makes its neighbours forget a junction. Its own links stay, and never change again. */
  detach(junction) {
    for (let link = this.firstLink[junction]; link < this.endLink[junction]; link++) {
      const neighbour = this.links.neighbour[link];
      const linkBack = this.findLink(neighbour, junction);
      this.endLink[neighbour]--;
      copyLink(this.links, this.endLink[neighbour], this.links, linkBack);
    }
  }

  /** The link from a junction to a neighbour, or the junction's `endLink` if there is none. */
  findLink(junction, neighbour) {
    let link = this.firstLink[junction];
    while (link < this.endLink[junction] && this.links.neighbour[link] !== neighbour) link++;
    return link;
  }

  ensureLink(junction, neighbour) {
    const found = this.findLink(junction, neighbour);
    if (found < this.endLink[junction]) return found;

    if (this.endLink[junction] === this.endOfRoom[junction]) {
      this.moveLinks(junction, this.links, 2 * this.linkCountOf(junction));
    }
    const link = this.endLink[junction]++;
    this.links.neighbour[link] = neighbour;
    this.links.costOut[link] = IMPASSABLE;
    this.links.costIn[link] = IMPASSABLE;
    return link;
  }

  /** Moves a junction's links into `room` new rows at the end of a table. */
  moveLinks(junction, table, room) {
    const linkCount = this.linkCountOf(junction);
    const firstRow = table.addRows(room);
    for (let offset = 0; offset < linkCount; offset++) {
      copyLink(this.links, this.firstLink[junction] + offset, table, firstRow + offset);
    }
    this.firstLink[junction] = firstRow;
    this.endLink[junction] = firstRow + linkCount;
    this.endOfRoom[junction] = firstRow + room;
  }

  /** Closes the gaps between the junctions' links. */
  pack() {
    const packed = new GrowingTable(LINK_COLUMNS);
    for (let junction = 0; junction < this.junctionCount; junction++) {
      this.moveLinks(junction, packed, this.linkCountOf(junction));
    }
    this.links = packed;
  }
}

function copyLink(fromTable, fromRow, toTable, toRow) {
  toTable.neighbour[toRow] = fromTable.neighbour[fromRow];
  toTable.arcOut[toRow] = fromTable.arcOut[fromRow];
  toTable.costOut[toRow] = fromTable.costOut[fromRow];
  toTable.arcIn[toRow] = fromTable.arcIn[fromRow];
  toTable.costIn[toRow] = fromTable.costIn[fromRow];
}
