import { deleteUserDataSchema, getUserSchema, requestAccountDeletionSchema, updateUserSchema } from './schemas.js';

export async function registerUserRoutes(app, { services: { users } }) {
  app.get('/me', { schema: getUserSchema }, ({ session }) => users.getUser(session.userId));

  app.patch('/me', { schema: updateUserSchema }, ({ session, body }) => users.updateUser(session.userId, body));

  app.delete('/me/data', { schema: deleteUserDataSchema }, async ({ session }, reply) => {
    await users.deleteUserData(session.userId);
    return reply.code(204).send();
  });

  app.post('/me/deletion-request', { schema: requestAccountDeletionSchema }, async ({ session }, reply) => {
    await users.requestAccountDeletion(session.userId);
    return reply.code(204).send();
  });
}
