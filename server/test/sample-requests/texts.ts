import { generateToken, hashToken } from '../../src/modules/accounts/credentials.js';
import { createSubscriber } from '../support/factories.js';
import { buildText, insertText } from '../support/texts.js';

export async function createText({ tenant }) {
  return { params: { id: (await createSubscriber(tenant)).id }, body: buildText({ channel: 'device' }) };
}

export async function listTexts({ technician }) {
  const { subscriberId } = await insertText(technician);
  await insertText(technician, { subscriberId });
  return { params: { id: subscriberId } };
}

export async function reportTextDelivery({ technician }) {
  const token = generateToken();
  await insertText(technician, { reportTokenHash: hashToken(token), unconfirmedSegments: [0] });
  return { query: { token, segment: 0, status: 8 } };
}
