import { randomUUID } from 'node:crypto';
import { buildNote, buildProblemResponse, signIn } from './support/ContractClient';
import { SEED_SERIALS, SEED_TASKS } from './support/seed';
import { SERVERS } from './support/servers';

describe.each(SERVERS)('task completion on the $name server', ({ seedServer }) => {
  let client;

  beforeEach(async () => {
    client = await signIn(await seedServer());
  });

  async function completeTask(externalId, request = {}) {
    const { id } = await client.getTask(externalId);
    return client.sendWrite(`/tasks/${id}/complete`, request);
  }

  it('installs the devices given by id and by label, and adds the note', async () => {
    const ont = await client.getDevice(SEED_SERIALS.stockOnt);
    const note = { id: randomUUID(), body: 'Mounted in the hallway.' };

    const { body } = await completeTask(SEED_TASKS.startedAssignHardware, {
      deviceIds: [ont.id],
      deviceIdentifiers: [[SEED_SERIALS.stockRouter.toLowerCase()]],
      note,
    });

    expect(body).toMatchObject({ status: 'completed', notes: [note], completionNoteId: note.id });
    expect(body.assignedDevices).toMatchObject([
      { serial: SEED_SERIALS.stockOnt, state: 'installed', subscriberId: body.subscriberId },
      { serial: SEED_SERIALS.stockRouter, state: 'installed', subscriberId: body.subscriberId },
    ]);
  });

  it.each([
    ['task_not_started', 409, SEED_TASKS.openInstall, {}],
    ['task_completed', 409, SEED_TASKS.completedInstall, {}],
    [
      'device_or_note_required',
      422,
      SEED_TASKS.startedAssignHardware,
      { note: { id: randomUUID(), body: ' ' } },
    ],
    ['device_not_found', 422, SEED_TASKS.startedAssignHardware, { deviceIdentifiers: [['UNKNOWN']] }],
    ['validation_failed', 422, SEED_TASKS.startedAssignHardware, { unknownProperty: true }],
  ])('rejects with %s and status %i', async (code, status, externalId, request) => {
    const response = await completeTask(externalId, request);

    expect(response).toMatchObject(buildProblemResponse(status, code));
  });

  it('accepts a note added after the start instead of a device', async () => {
    await client.sendWrite('/notes', buildNote(await client.getTask(SEED_TASKS.startedAssignHardware)));

    const response = await completeTask(SEED_TASKS.startedAssignHardware);

    expect(response).toMatchObject({ status: 200, body: { status: 'completed', completionNoteId: null } });
  });

  it('names each required field that is empty', async () => {
    await client.startTask(SEED_TASKS.openInstall);

    const response = await completeTask(SEED_TASKS.openInstall, {
      fields: { opticalPowerDbm: '-19.4', dropType: 'aerial' },
    });

    const errors = [{ field: 'fields.downloadMbps' }, { field: 'fields.ontLocation' }];
    expect(response).toMatchObject(buildProblemResponse(422, 'required_field_missing', { errors }));
  });

  it('installs no device when one of them is not in stock', async () => {
    const deviceIdentifiers = [[SEED_SERIALS.stockRouter], [SEED_SERIALS.installedOnt]];

    const response = await completeTask(SEED_TASKS.startedAssignHardware, { deviceIdentifiers });

    expect(response).toMatchObject(
      buildProblemResponse(409, 'device_not_in_stock', { serial: SEED_SERIALS.installedOnt }),
    );
    expect(await client.getDevice(SEED_SERIALS.stockRouter)).toMatchObject({ state: 'stock' });
  });

  it('rejects an ONT swap task that has no swap and no note', async () => {
    await client.startTask(SEED_TASKS.openOntSwap);

    const response = await completeTask(SEED_TASKS.openOntSwap);

    expect(response).toMatchObject(buildProblemResponse(422, 'swap_or_note_required'));
  });
});
