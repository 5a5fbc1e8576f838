import { searchItemsSchema } from './schemas.js';

export async function registerSearchRoute(app, { services: { search } }) {
  app.get('/search', { schema: searchItemsSchema }, async ({ session, query }) => ({
    items: await search.searchItems(session.userId, query.q),
  }));
}
