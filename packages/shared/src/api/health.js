import { z } from 'zod';

export const healthEndpoint = {
  method: 'get',
  path: '/health',
  response: z.object({ status: z.literal('ok') }),
  timeoutMs: 8000,
};
