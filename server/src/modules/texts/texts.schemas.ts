import { z } from 'zod';
import { textChannel, textFailureReason, textStatus } from '../../database/schema/index.js';
import { buildTextSchema, idInputSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';

export const textMessageSchema = z
  .object({
    id: idSchema,
    subscriberId: idSchema,
    senderId: idSchema,
    senderName: z.string(),
    body: z.string(),
    channel: z.enum(textChannel.enumValues),
    status: z.enum(textStatus.enumValues),
    failureReason: z
      .enum(textFailureReason.enumValues)
      .nullable()
      .describe('Set if `status` is `failed`. An `unconfirmed` text may have reached the subscriber.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'TextMessage' });
export type TextMessage = z.infer<typeof textMessageSchema>;
export type TextFailureReason = NonNullable<TextMessage['failureReason']>;

export const textInputSchema = z
  .strictObject({
    id: idInputSchema,
    body: buildTextSchema(LIMITS.textLength).trim().min(1),
    channel: z
      .enum(textChannel.enumValues)
      .describe("`service` sends the text. `device` logs a text that the user's phone has sent."),
  })
  .meta({ id: 'TextInput' });
export type TextInput = z.infer<typeof textInputSchema>;

export const deliveryReportQuerySchema = z.object({
  token: z.string().max(100).describe('The random token that the gateway received with this text.'),
  segment: z.coerce.number().int().min(0).max(254).describe('The index of the segment.'),
  status: z.coerce.number().int().min(0).max(255).describe("Kannel's delivery report type."),
});
