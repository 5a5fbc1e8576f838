import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSampleExports } from './index.mjs';

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: node dev/sample-exports/write-files.mjs OUTPUT_DIRECTORY');
  process.exit(1);
}

mkdirSync(outputDirectory, { recursive: true });
for (const { fileName, text } of buildSampleExports(new Date())) {
  const filePath = join(outputDirectory, fileName);
  writeFileSync(filePath, text);
  console.log(filePath);
}
