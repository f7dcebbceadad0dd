const FIRST_CAPACITY = 1024;
const GROWTH = 1.5;

/**
 * Rows of numbers, kept as one typed array a column: `table.cost[row]`. Adding rows may replace
 * the arrays, so never hold on to a column across `addRows`.
 */
export class GrowingTable {
  /** @param columnTypes For example `{cost: Int32Array}`. */
  constructor(columnTypes, capacity = FIRST_CAPACITY) {
    this.columnNames = Object.keys(columnTypes);
    this.capacity = capacity;
    this.rowCount = 0;
    for (const name of this.columnNames) this[name] = new columnTypes[name](capacity);
  }

  /** Appends rows of zeros and returns the first one's index. */
  addRows(count) {
    const firstRow = this.rowCount;
    this.rowCount += count;
    if (this.rowCount > this.capacity) this.grow();
    return firstRow;
  }

  grow() {
    this.capacity = Math.ceil(this.rowCount * GROWTH);
    for (const name of this.columnNames) {
      const column = new this[name].constructor(this.capacity);
      column.set(this[name]);
      this[name] = column;
    }
  }

  /** The finished table as a plain object of arrays, each exactly as long as there are rows. */
  toColumns() {
    return Object.fromEntries(
      this.columnNames.map(name => [name, this[name].subarray(0, this.rowCount)]),
    );
  }
}
