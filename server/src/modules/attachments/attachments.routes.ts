import type { Request, Response } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { authenticateRequest } from '../../http/authentication.js';
import { defineUserRoute, type Route, type RouteDeclaration, type UserScope } from '../../http/route.js';
import { buildPageSchema, idParamsSchema, pageQuerySchema, parseInput } from '../../http/schemas.js';
import { defineWriteRoute } from '../../http/write-route.js';
import { getAttachment, type AttachmentKey } from './attachments.repository.js';
import {
  attachmentParentSchema,
  attachmentSchema,
  attachmentWithTargetSchema,
  createAttachmentRequestSchema,
  rangeHeadersSchema,
  TUS_BODY_TYPE,
  tusHeadersSchema,
  tusPatchHeadersSchema,
} from './attachments.schemas.js';
import { addAttachment, getAttachmentPage, getOwnAttachment } from './attachments.service.js';
import { confirmUpload } from './confirmation.service.js';
import { sendAttachmentContent, sendAttachmentThumbnail } from './downloads.js';
import { receiveUploadBytes, sendUploadOffset } from './upload-target.js';

const UPLOAD_PATH = '/attachments/{id}/upload';

/** Defines a route that reads or writes bytes, not JSON. `resolveTarget` authorizes the `id` of its path. */
function defineFileRoute<Target>(
  declaration: Omit<RouteDeclaration, 'params' | 'response'>,
  resolveTarget: (scope: UserScope, id: string) => Target | Promise<Target>,
  handle: (context: ServerContext, target: Target, request: Request, response: Response) => Promise<void>,
): Route {
  return {
    declaration: { ...declaration, params: idParamsSchema, response: z.unknown() },
    security: 'session',
    async handleRequest(request, response, context) {
      const { database } = context;
      const actor = await authenticateRequest(context.actorLoader, request);
      const { id } = parseInput(idParamsSchema, request.params, 'path');
      await handle(context, await resolveTarget({ database, actor }, id), request, response);
    },
  };
}

function getAttachmentKey({ actor }: UserScope, id: string): AttachmentKey {
  return { tenantId: actor.tenant.id, id };
}

export const attachmentRoutes: Route[] = [
  defineUserRoute(
    {
      operationId: 'listAttachments',
      summary: 'List the attachments of a ticket or a task, oldest first, in every upload state.',
      method: 'get',
      path: '/attachments',
      query: attachmentParentSchema.extend(pageQuerySchema.shape),
      response: buildPageSchema(attachmentSchema),
    },
    (scope, { query }) => getAttachmentPage(scope, query),
  ),
  defineWriteRoute(
    {
      operationId: 'createAttachment',
      summary: 'Add a pending attachment to a ticket or a task, and get its upload target.',
      method: 'post',
      path: '/attachments',
      body: createAttachmentRequestSchema,
      status: 201,
      response: attachmentWithTargetSchema,
    },
    {
      getRecordId: ({ body }) => body.id,
      write: (scope, { body }) => addAttachment(scope, body),
      loadRecord: async (scope, id) => ({
        ...(await getOwnAttachment(scope, id)),
        uploadPath: UPLOAD_PATH.replace('{id}', id),
      }),
    },
  ),
  defineFileRoute(
    {
      operationId: 'getUploadOffset',
      summary: 'Get the number of stored bytes, in the Upload-Offset header (tus 1.0.0).',
      method: 'head',
      path: UPLOAD_PATH,
      headers: tusHeadersSchema,
      rawResponseType: null,
    },
    getOwnAttachment,
    sendUploadOffset,
  ),
  defineFileRoute(
    {
      operationId: 'uploadAttachmentBytes',
      summary: 'Append bytes at Upload-Offset (tus 1.0.0). The response holds the new Upload-Offset.',
      method: 'patch',
      path: UPLOAD_PATH,
      headers: tusPatchHeadersSchema,
      rawBodyType: TUS_BODY_TYPE,
      status: 204,
      rawResponseType: null,
    },
    getOwnAttachment,
    receiveUploadBytes,
  ),
  defineUserRoute(
    {
      operationId: 'confirmAttachment',
      summary: 'Check the uploaded bytes and mark the attachment uploaded or failed. Repeatable.',
      method: 'post',
      path: '/attachments/{id}/confirm',
      params: idParamsSchema,
      response: attachmentSchema,
    },
    async (scope, { params }, { fileStorage }) => {
      const attachment = await getOwnAttachment(scope, params.id);
      await confirmUpload(scope.database, fileStorage, attachment);
      return getAttachment(scope.database, attachment);
    },
  ),
  defineFileRoute(
    {
      operationId: 'getAttachmentContent',
      summary: 'Download an uploaded attachment.',
      method: 'get',
      path: '/attachments/{id}/content',
      headers: rangeHeadersSchema,
      rawResponseType: '*/*',
    },
    getAttachmentKey,
    sendAttachmentContent,
  ),
  defineFileRoute(
    {
      operationId: 'getAttachmentThumbnail',
      summary: 'Download the thumbnail of an attachment that has one.',
      method: 'get',
      path: '/attachments/{id}/thumbnail',
      headers: rangeHeadersSchema,
      rawResponseType: 'image/jpeg',
    },
    getAttachmentKey,
    sendAttachmentThumbnail,
  ),
];
