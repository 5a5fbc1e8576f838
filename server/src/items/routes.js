import { getItemSourceSchema, listChatItemsSchema, listSpaceItemsSchema, updateItemSchema } from './schemas.js';

export async function registerItemRoutes(app, { services: { items } }) {
  app.get('/chats/:id/items', { schema: listChatItemsSchema }, async ({ session, params }) => ({
    items: await items.listChatItems(session.userId, params.id),
  }));

  app.get('/spaces/:id/items', { schema: listSpaceItemsSchema }, async ({ session, params }) => ({
    items: await items.listSpaceItems(session.userId, params.id),
  }));

  app.patch('/items/:id', { schema: updateItemSchema }, ({ session, params, body }) =>
    items.updateItem(session.userId, params.id, body),
  );

  app.get('/items/:id/source', { schema: getItemSourceSchema }, ({ session, params }) =>
    items.getItemSource(session.userId, params.id),
  );
}
