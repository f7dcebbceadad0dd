import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import { buffersOf } from '@radblatt/routing/graph/graphPieces.js';
import { createRouteRepository } from '../../repositories/routeRepository.js';
import { collectWays } from './collectWays.js';

/** The import's routing step: builds the graph from a schema's ways and stores it there. */
export async function buildRoutingGraph({ pool, schema, terrain, report }) {
  report('Routing graph: reading the ways');
  const collected = await collectWays({ pool, schema, terrain });
  const graph = await buildInWorker(collected, report);
  await createRouteRepository(pool, schema).saveGraph(graph);
  report(`Routing graph: stored ${graph.junctions.firstLink.length} junctions`);
}

// The build would hold the thread for a long time, and the import has other steps to drive.
async function buildInWorker(collected, report) {
  const worker = new Worker(new URL('./graphWorker.js', import.meta.url), {
    workerData: collected,
    transferList: buffersOf(collected),
  });
  for await (const [{ graph, doneShare }] of on(worker, 'message')) {
    if (graph) return graph;
    report(`Routing graph: ${Math.round(100 * doneShare)}% of the junctions`);
  }
}
