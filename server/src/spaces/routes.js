import { createSpaceSchema, deleteSpaceSchema, listSpacesSchema, updateSpaceSchema } from './schemas.js';

export async function registerSpaceRoutes(app, { services: { spaces } }) {
  app.get('/spaces', { schema: listSpacesSchema }, async ({ session }) => ({
    spaces: await spaces.listSpaces(session.userId),
  }));

  app.post('/spaces', { schema: createSpaceSchema }, async ({ session, body }, reply) =>
    reply.code(201).send(await spaces.createSpace(session, body)),
  );

  app.patch('/spaces/:id', { schema: updateSpaceSchema }, ({ session, params, body }) =>
    spaces.updateSpace(session.userId, params.id, body),
  );

  app.delete('/spaces/:id', { schema: deleteSpaceSchema }, async ({ session, params }, reply) => {
    await spaces.deleteSpace(session.userId, params.id);
    return reply.code(204).send();
  });
}
