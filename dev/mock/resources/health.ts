import { definePublicRoute, type Route } from '../http/routes';

export const healthRoutes: Route[] = [
  definePublicRoute('getHealth', () => ({ service: 'demarc', status: 'ok' }) as const),
];
