import { z } from 'zod';
import { definePublicRoute, defineUserRoute, type Route } from '../../http/route.js';
import { deleteSession } from './accounts.repository.js';
import { loginRequestSchema, profileSchema, sessionSchema } from './accounts.schemas.js';
import { getProfile, logIn } from './accounts.service.js';

export const accountRoutes: Route[] = [
  definePublicRoute(
    {
      operationId: 'logIn',
      summary: 'Exchange an email and a password for a 12-hour session.',
      method: 'post',
      path: '/auth/login',
      body: loginRequestSchema,
      response: sessionSchema,
    },
    ({ body }, context, request) =>
      logIn(context, { email: body.email, clientAddress: request.ip ?? '' }, body.password),
  ),
  defineUserRoute(
    {
      operationId: 'logOut',
      summary: 'End the session.',
      method: 'post',
      path: '/auth/logout',
      response: z.object({}),
    },
    async ({ database, actor }) => {
      await deleteSession(database, actor.session.tokenHash);
      return {};
    },
  ),
  defineUserRoute(
    {
      operationId: 'getProfile',
      summary: 'Read the user and the tenant.',
      method: 'get',
      path: '/me',
      response: profileSchema,
    },
    getProfile,
  ),
];
