import { createServerContext } from '../src/context.js';
import { startServer } from '../src/server.js';
import { readSettings } from '../src/settings.js';
import { createLoggingSmsGateway } from './logging-sms-gateway.js';
import { createDevelopmentMiddleware } from './middleware.js';

const context = createServerContext(readSettings(process.env));
context.smsGateway ??= createLoggingSmsGateway(context);
await startServer(context, createDevelopmentMiddleware());
