// A graph is stored as its layout (plain JSON) and its bytes, in pieces small enough to pass
// through a database one at a time. To load it, fill the pieces of `allocateGraph(layout)`.

const MAX_PIECE_BYTES = 256 * 1024;
const ARRAY_TYPES = { Uint8Array, Int32Array, Float32Array };

function listColumns(graph) {
  return Object.entries(graph).flatMap(([table, columns]) =>
    Object.entries(columns)
      .filter(([, values]) => ArrayBuffer.isView(values))
      .map(([name, values]) => ({ table, name, values })),
  );
}

export function layoutOf(graph) {
  return {
    wayTypes: graph.wayTypes,
    columns: listColumns(graph).map(({ table, name, values }) => ({
      table,
      name,
      type: values.constructor.name,
      length: values.length,
    })),
  };
}

/** A graph of this layout, full of zeros. */
export function allocateGraph({ wayTypes, columns }) {
  const graph = { wayTypes };
  for (const { table, name, type, length } of columns) {
    graph[table] = { ...graph[table], [name]: new ARRAY_TYPES[type](length) };
  }
  return graph;
}

/** The graph's bytes in a fixed order. The pieces are views: writing to them changes the graph. */
export function piecesOf(graph) {
  return listColumns(graph).flatMap(({ values }) => {
    const bytes = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
    return Array.from({ length: Math.ceil(bytes.length / MAX_PIECE_BYTES) }, (_, piece) =>
      bytes.subarray(piece * MAX_PIECE_BYTES, (piece + 1) * MAX_PIECE_BYTES),
    );
  });
}

/** The memory of a graph, or of what a way collector gathered, for handing it to another thread. */
export function buffersOf(tables) {
  return listColumns(tables).map(({ values }) => values.buffer);
}
