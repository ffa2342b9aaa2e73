import { z } from 'zod';
import { definePublicRoute, defineUserRoute, type Route } from '../../http/route.js';
import { buildPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { defineWriteRoute } from '../../http/write-route.js';
import { parseReportStatus } from '../../integrations/sms/kannel-gateway.js';
import { applyDeliveryReport } from './text-delivery.service.js';
import { deliveryReportQuerySchema, textInputSchema, textMessageSchema } from './texts.schemas.js';
import { addText, getText, getTextPage } from './texts.service.js';

export const textRoutes: Route[] = [
  defineUserRoute(
    {
      operationId: 'listTexts',
      summary: 'List the texts to a subscriber, newest first.',
      method: 'get',
      path: '/subscribers/{id}/texts',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: buildPageSchema(textMessageSchema),
    },
    (scope, { params, query }) => getTextPage(scope, params.id, query),
  ),
  defineWriteRoute(
    {
      operationId: 'createText',
      summary: "Send a text through the messaging service, or log one that the user's phone has sent.",
      method: 'post',
      path: '/subscribers/{id}/texts',
      params: idParamsSchema,
      body: textInputSchema,
      status: 201,
      response: textMessageSchema,
    },
    {
      getRecordId: ({ body }) => body.id,
      write: (scope, { params, body }) => addText(scope, params.id, body),
      loadRecord: getText,
    },
  ),
  definePublicRoute(
    {
      operationId: 'reportTextDelivery',
      summary: "Receive the SMS gateway's delivery report for one segment of a text.",
      // Kannel requests a report's URL with GET.
      method: 'get',
      path: '/text-reports',
      query: deliveryReportQuerySchema,
      response: z.object({}),
    },
    async ({ query: { token, segment, status } }, { database }) => {
      const outcome = parseReportStatus(status);
      await applyDeliveryReport(database, { reportToken: token, segmentIndex: segment, outcome });
      return {};
    },
  ),
];
