#!/usr/bin/env node
import { existsSync } from 'node:fs';

// A checkout runs its sources. The package has only their build.
const sources = new URL('start.js', import.meta.url);
await import((existsSync(sources) ? sources : new URL('../dist/server/packed.js', import.meta.url)).href);
