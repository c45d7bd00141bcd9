import {writeFileSync} from 'node:fs';
import {buildApp} from '../src/app.js';
import {loadConfig} from '../src/config.js';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);

const app = await buildApp(loadConfig({DATABASE_PATH: ':memory:'}), {logger: false});
await app.ready();
writeFileSync(OUTPUT_URL, `${JSON.stringify(app.swagger(), null, 2)}\n`);
await app.close();
