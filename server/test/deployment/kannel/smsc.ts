import { once } from 'node:events';
import smpp from 'smpp';

const DELIVERY_RECEIPT_ESM_CLASS = 4;

/**
 * Starts an SMPP peer that stands for the carrier. `getResult(submission)` returns 'DELIVRD' or 'UNDELIV' for
 * an accepted segment, or 'REFUSED'.
 */
export async function startSmsc(port, getResult = () => 'DELIVRD') {
  const submissions = [];

  function handleSubmission(session, pdu) {
    const submission = {
      from: pdu.source_addr,
      to: pdu.destination_addr,
      dataCoding: pdu.data_coding,
      header: [...(pdu.short_message.udh?.[0] ?? [])],
      text: pdu.short_message.message,
    };
    const messageId = `${port}-${process.hrtime.bigint()}`;
    const result = getResult(submission);
    submissions.push(submission);
    if (result === 'REFUSED') return session.send(pdu.response({ command_status: smpp.ESME_RINVDSTADR }));

    session.send(pdu.response({ message_id: messageId }));
    session.deliver_sm({
      source_addr: submission.to,
      destination_addr: submission.from,
      esm_class: DELIVERY_RECEIPT_ESM_CLASS,
      short_message: `id:${messageId} sub:001 dlvrd:001 submit date:2701010000 done date:2701010000 stat:${result} err:000 text:`,
    });
  }

  const server = smpp.createServer((session) => {
    session.on('error', () => session.destroy());
    for (const command of ['bind_transceiver', 'enquire_link', 'unbind'])
      session.on(command, (pdu) => session.send(pdu.response()));
    session.on('submit_sm', (pdu) => handleSubmission(session, pdu));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    submissions,
    stop() {
      for (const session of [...server.sessions]) session.destroy();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
