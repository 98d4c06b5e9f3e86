import fs from 'node:fs';
import path from 'node:path';

import { bundlePageScript } from './bundlePageScript';

const OUTPUT_PATH = path.join(
  __dirname,
  '../src/services/detection/pageScript.generated.ts',
);

void bundlePageScript().then(bundle => {
  fs.writeFileSync(
    OUTPUT_PATH,
    `// Generated from src/injected by "npm run build:page-script". Do not edit.
export const PAGE_SCRIPT_BUNDLE: string = ${JSON.stringify(bundle)};
`,
  );
  console.log(`Wrote ${bundle.length} characters to ${OUTPUT_PATH}`);
});
