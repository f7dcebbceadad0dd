import { parentPort, workerData } from 'node:worker_threads';
import { buildGraph } from '@radblatt/routing/graph/buildGraph.js';
import { buffersOf } from '@radblatt/routing/graph/graphPieces.js';

const graph = buildGraph(workerData, doneShare => parentPort.postMessage({ doneShare }));
parentPort.postMessage({ graph }, buffersOf(graph));
