import { deleteChatSchema, getChatSchema, listChatsSchema, retryChatSchema, setSelfSenderSchema } from './schemas.js';

export async function registerChatRoutes(app, { services: { chats } }) {
  app.get('/chats', { schema: listChatsSchema }, async ({ session }) => ({
    chats: await chats.listChats(session.userId),
  }));

  app.get('/chats/:id', { schema: getChatSchema }, ({ session, params }) => chats.getChat(session.userId, params.id));

  app.patch('/chats/:id', { schema: setSelfSenderSchema }, ({ session, params, body }) =>
    chats.setSelfSender(session.userId, params.id, body.selfSender),
  );

  app.post('/chats/:id/retry', { schema: retryChatSchema }, async ({ session, params }, reply) =>
    reply.code(202).send(await chats.retryChat(session.userId, params.id)),
  );

  app.delete('/chats/:id', { schema: deleteChatSchema }, async ({ session, params }, reply) => {
    await chats.deleteChat(session.userId, params.id);
    return reply.code(204).send();
  });
}
