import { z } from 'zod';
import { definePublicRoute, type Route } from '../../http/route.js';
import { parseInput } from '../../http/schemas.js';
import { sessionSchema } from '../accounts/accounts.schemas.js';
import { callbackQuerySchema, exchangeRequestSchema, startRequestSchema } from './sso.schemas.js';
import { exchangeCode, finishSignOn, startSignOn } from './sso.service.js';

const REDIRECT_STATUS = 303;

const callbackRoute: Route = {
  declaration: {
    operationId: 'finishSingleSignOn',
    summary: "Take the identity provider's response and redirect to the app, with `code` or `error`.",
    method: 'get',
    path: '/auth/sso/callback',
    query: callbackQuerySchema,
    status: REDIRECT_STATUS,
    rawResponseType: null,
    response: z.void(),
  },
  security: 'none',
  async handleRequest(request, response, context) {
    const query = parseInput(callbackQuerySchema, request.query, 'query');
    response.redirect(REDIRECT_STATUS, await finishSignOn(context, query));
  },
};

export const ssoRoutes: Route[] = [
  definePublicRoute(
    {
      operationId: 'startSingleSignOn',
      summary: 'Start a sign-on with the identity provider that the domain of the email leads to.',
      method: 'post',
      path: '/auth/sso/start',
      body: startRequestSchema,
      response: z.object({ authorizationUrl: z.string() }),
    },
    async ({ body }, context, request) => ({
      authorizationUrl: await startSignOn(context, body, request.ip ?? ''),
    }),
  ),
  callbackRoute,
  definePublicRoute(
    {
      operationId: 'exchangeSignOnCode',
      summary: "Exchange the one-time code and the app's PKCE verifier for a 12-hour session.",
      method: 'post',
      path: '/auth/sso/exchange',
      body: exchangeRequestSchema,
      response: sessionSchema,
    },
    ({ body }, context) => exchangeCode(context, body),
  ),
];
