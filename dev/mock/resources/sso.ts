import { ProblemError } from '../http/problems';
import { definePublicRoute, type Route } from '../http/routes';

export const ssoRoutes: Route[] = [
  definePublicRoute('startSingleSignOn', () => {
    throw new ProblemError(404, 'sso_not_configured', 'The mock server has no single sign-on.');
  }),
  definePublicRoute('exchangeSignOnCode', () => {
    throw new ProblemError(401, 'sso_code_invalid', 'The mock server issues no codes.');
  }),
];
