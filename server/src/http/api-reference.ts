import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const OPENAPI_FILE = fileURLToPath(new URL('../../openapi.json', import.meta.url));
const SWAGGER_UI_DIRECTORY = dirname(createRequire(import.meta.url).resolve('swagger-ui-dist/package.json'));

/** Replaces the package's script, which loads an example from, and reports to, another host. */
const INITIALIZER_SCRIPT = `window.onload = () => {
  document.title = 'Demarc API';
  SwaggerUIBundle({ url: 'openapi.json', dom_id: '#swagger-ui', validatorUrl: null, filter: true });
};`;

/** Serves the API reference. It holds no tenant data, so it needs no credential. */
export function createApiReferenceRouter(): Router {
  return Router()
    .get('/openapi.json', (_request, response) => response.sendFile(OPENAPI_FILE, { dotfiles: 'allow' }))
    .get('/swagger-initializer.js', (_request, response) => response.type('js').send(INITIALIZER_SCRIPT))
    .use(express.static(SWAGGER_UI_DIRECTORY));
}
