// Generates the app's API types and input limits from the server's OpenAPI file.
import { readFileSync, writeFileSync } from 'node:fs';
import openapiTS, { astToString } from 'openapi-typescript';
import { parse } from 'yaml';

const HEADER =
  '// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.\n\n';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum'];

const contract = readFileSync('server/api/openapi.yaml', 'utf8');
const schemas: Record<string, object> = parse(contract).components.schemas;

const limits = Object.fromEntries(
  Object.entries(schemas).flatMap(([name, schema]) => {
    const entries = Object.entries(schema).filter(([keyword]) =>
      LIMIT_KEYWORDS.includes(keyword),
    );
    return entries.length > 0 ? [[name, Object.fromEntries(entries)]] : [];
  }),
);

writeFileSync(
  'src/services/api/schema.gen.ts',
  HEADER + astToString(await openapiTS(contract)),
);
writeFileSync(
  'src/services/api/limits.gen.ts',
  `${HEADER}export const limits = ${JSON.stringify(limits, null, 2)} as const;\n`,
);
