// Where the package starts. Its build puts the web app beside the server.
import { fileURLToPath } from 'node:url';
import { main } from './main';

await main(process.argv.slice(2), async () => fileURLToPath(new URL('../web', import.meta.url)));
