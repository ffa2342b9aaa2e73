import { createServerContext } from '../src/context.js';
import { startServer } from '../src/server.js';
import { readSettings } from '../src/settings.js';
import { createLoggingSmsGateway } from './logging-sms-gateway.js';
import { createDevelopmentMiddleware } from './middleware.js';
import { startSeedSignOn } from './seed-sign-on.js';
import { allowPreviewPopup } from './sign-on.js';

const context = createServerContext(readSettings(process.env));
context.smsGateway ??= createLoggingSmsGateway(context);
const server = await startServer(context, [allowPreviewPopup, ...createDevelopmentMiddleware()]);
if (!context.relyingParty) await startSeedSignOn(context, server.port);
