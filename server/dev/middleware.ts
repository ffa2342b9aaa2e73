import cors from 'cors';
import type { RequestHandler } from 'express';
import { createFaultMiddleware } from '../../dev/faults/createFaultMiddleware.js';

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export function createDevelopmentMiddleware(): RequestHandler[] {
  return [cors({ origin: PREVIEW_ORIGIN, exposedHeaders: '*' }), createFaultMiddleware()];
}
