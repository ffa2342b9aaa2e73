import { createServerContext } from './context.js';
import { startServer } from './server.js';
import { readSettings } from './settings.js';

const server = await startServer(createServerContext(readSettings(process.env)));

process.once('SIGINT', () => void server.close());
process.once('SIGTERM', () => void server.close());
