import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { apiErrorSchema } from '../lib/schemas.js';

function transformRoute({ schema, ...route }) {
  const response = { ...schema.response, default: apiErrorSchema };
  return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
}

/** The type provider emits an `<id>Input` variant of every named schema; the unreferenced ones are omitted. */
function transformDocument(source) {
  const document = jsonSchemaTransformObject(source);
  const { components } = document;
  const schemaEntries = Object.entries(components.schemas);
  const isReferenced = (id, value) => JSON.stringify(value).includes(`"#/components/schemas/${id}"`);
  const routeSchemas = schemaEntries.filter(([id]) => isReferenced(id, document.paths));
  const usedEntries = schemaEntries.filter(
    ([id]) => !id.endsWith('Input') || isReferenced(id, [document.paths, routeSchemas]),
  );
  return { ...document, components: { ...components, schemas: Object.fromEntries(usedEntries) } };
}

export const swaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Tachles API', version: '1.0.0' },
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    security: [{ accessToken: [] }],
  },
  transform: transformRoute,
  transformObject: transformDocument,
};
