import express from 'express';
import { answerErrors, refuseUnknownPath } from '../middleware/answerErrors.js';

/** One router with the server's error answers around it, to hand to supertest. */
export function serveRouter(router) {
  return express().use(express.json(), router, refuseUnknownPath, answerErrors);
}
