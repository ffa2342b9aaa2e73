import { createServerContext } from '../src/context.js';
import { startServer } from '../src/server.js';
import { readSettings } from '../src/settings.js';
import { createDevelopmentMiddleware } from './middleware.js';

await startServer(createServerContext(readSettings(process.env)), createDevelopmentMiddleware());
