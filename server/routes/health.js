import { healthEndpoint } from '@radblatt/shared/api/health.js';
import { Router } from 'express';

export function createHealthRouter({ healthRepository }) {
  return Router().get(healthEndpoint.path, async (_req, res) => {
    await healthRepository.ping();
    res.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });
}
