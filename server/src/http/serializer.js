import { z } from 'zod';

/**
 * Validates a response and removes the properties that its schema does not name. The type provider's serializer does
 * the same through `z.encode`, which cannot use zod's compiled parsers and is several times slower.
 */
export function compileSerializer({ schema }) {
  const compiledSchema = z.compile(schema);
  return (data) => JSON.stringify(compiledSchema.parse(data));
}
