// Usage: tsx e2e/support/serveExport.ts PORT
import { createServer } from 'node:http';

import sirv from 'sirv';

// `single` answers the app's routes, such as /settings, with index.html.
createServer(sirv('dev/dist', { single: true })).listen(Number(process.argv[2]), '127.0.0.1');
