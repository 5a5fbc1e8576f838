import { z } from 'zod';

const getHealthSchema = {
  operationId: 'getHealth',
  summary: 'Check that the API can reach its database',
  security: [],
  response: { 200: z.object({ status: z.literal('ok') }) },
};

export async function registerHealthRoute(app, { services }) {
  app.get('/health', { schema: getHealthSchema }, async () => {
    await services.health.checkConnection();
    return { status: 'ok' };
  });
}
