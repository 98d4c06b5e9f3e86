import fs from 'node:fs';
import path from 'node:path';

import { buildBlockedHosts } from './blocklist/buildBlockedHosts';

const OUTPUT_PATH = path.join(__dirname, '../src/assets/blocklist.json');

const hosts = buildBlockedHosts();
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(hosts, null, 2)}\n`);
console.log(`Wrote ${hosts.length} hosts to ${OUTPUT_PATH}`);
