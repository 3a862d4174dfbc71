import { install } from '../lib/install.js';
import { main } from '../lib/run.js';

await main(install);
