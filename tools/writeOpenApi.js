import {writeFile} from 'node:fs/promises';
import {format} from 'prettier';
import {openApiDocument} from '../server/openapi/document.js';

await writeFile(
  new URL('../docs/openapi.json', import.meta.url),
  await format(JSON.stringify(await openApiDocument()), {
    parser: 'json',
    printWidth: 120,
    bracketSpacing: false,
  }),
);
