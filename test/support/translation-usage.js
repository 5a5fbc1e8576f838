import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseSync, traverse } from '@babel/core';

const SOURCE_DIRECTORY = join(__dirname, '../../src');
const KEY_CHARACTERS = /^[\w.:]*$/;

/** Returns a regular expression source for a string or template that could be a key, or null. */
function toKeyPattern(node) {
  const parts = node.type === 'StringLiteral' ? [node.value] : node.quasis?.map((quasi) => quasi.value.cooked);
  if (!parts?.[0] || !parts.every((part) => KEY_CHARACTERS.test(part))) return null;
  return parts.map((part) => part.replaceAll('.', '\\.')).join('\\w+');
}

function scanFile(fileName) {
  const source = readFileSync(join(SOURCE_DIRECTORY, fileName), 'utf8');
  const namespaces = new Set();
  const usages = [];
  traverse(parseSync(source, { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } }), {
    'StringLiteral|TemplateLiteral': ({ node, parent, key }) => {
      const calleeName = key === 0 && (parent.callee?.name ?? parent.callee?.property?.name);
      const pattern = toKeyPattern(node);
      if (calleeName === 'useTranslation') namespaces.add(node.value);
      else if (pattern) usages.push({ pattern, isTranslated: calleeName === 't' });
    },
  });

  // A module that receives `t` as an argument may use any namespace.
  const namespacePattern = `(?:${[...namespaces].join('|') || '\\w+'}):`;
  return usages.map(({ pattern, isTranslated }) => ({
    fileName,
    isTranslated,
    keyPattern: new RegExp(`^${pattern.includes(':') ? '' : namespacePattern}${pattern}$`),
  }));
}

/**
 * Lists every string in src/ that could be a translation key, as a pattern for `namespace:key`. `isTranslated` marks
 * those passed directly to `t`, which must exist.
 */
export function listKeyUsages() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .map(scanFile)
    .filter((usages) => usages.some((usage) => usage.isTranslated))
    .flat();
}
