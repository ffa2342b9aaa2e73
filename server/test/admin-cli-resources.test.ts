import { expect, it } from 'vitest';
import { templateFieldsInputSchema } from '../src/modules/task-templates/template-input.schemas.js';
import { DEFAULT_TEMPLATE_FIELDS } from '../src/modules/task-templates/default-templates.js';
import { runAdmin } from './support/admin-cli.js';
import { createGroup } from './support/events.js';
import { createSubscriber, createTask, createTenant, createUser } from './support/factories.js';
import { createProviderClient } from './support/provider-client.js';
import { createClient } from './support/test-server.js';

const GATE_CODE_FIELD = { key: 'gateCode', label: 'Gate code', inputType: 'text', required: true };

const tenant = await createTenant();

it('lists an API key without its secret', async () => {
  const { keyId, token } = await createProviderClient(tenant);

  const { stdout } = await runAdmin(`list-api-keys --tenant ${tenant.id} --json`);

  expect(stdout).toContain(keyId);
  expect(stdout).not.toContain(token);
});

it('revokes an API key', async () => {
  const provider = await createProviderClient(tenant);

  await runAdmin(`revoke-api-key --tenant ${tenant.id} --id ${provider.keyId}`);

  expect((await provider.get('/provider/changes')).status).toBe(401);
});

it('renames a group', async () => {
  await runAdmin(`create-group --tenant ${tenant.id} --name Harbour`);

  await runAdmin(`update-group --tenant ${tenant.id} --name harbour --new-name Harbor`);

  const { stdout } = await runAdmin(`list-groups --tenant ${tenant.id} --json`);
  expect(JSON.parse(stdout)).toMatchObject([{ name: 'Harbor' }]);
});

it('keeps the name of a group that is created again in another case', async () => {
  const group = await createGroup(await createTenant(), 'Harbor');

  const { stdout } = await runAdmin(`create-group --tenant ${group.tenantId} --name harbor --json`);

  expect(JSON.parse(stdout)).toEqual(group);
});

it('gives a new template version to new tasks only', async () => {
  const technician = await createUser(tenant);
  const existingTask = await createTask(technician, { type: 'survey' });
  const { accountNo } = await createSubscriber(tenant);

  await runAdmin(`create-task-template --tenant ${tenant.id} --type survey`, {
    input: JSON.stringify([GATE_CODE_FIELD]),
  });

  const record = {
    externalId: 'T-1',
    type: 'survey',
    accountNo,
    assigneeEmail: technician.email,
    dueAt: existingTask.dueAt,
  };
  const { body } = await (await createProviderClient(tenant)).upsert('tasks', record);
  const client = await createClient(technician);
  const getFields = async (id) => (await client.get(`/tasks/${id}`)).body.template.fields;
  expect(await getFields(body.results[0].id)).toEqual([GATE_CODE_FIELD]);
  expect(await getFields(existingTask.id)).toEqual(DEFAULT_TEMPLATE_FIELDS.survey);
});

it('names the invalid property of a template and exits with 1', async () => {
  const input = JSON.stringify([{ ...GATE_CODE_FIELD, inputType: 'choice' }]);

  const result = await runAdmin(`create-task-template --tenant ${tenant.id} --type survey`, { input });

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('0.options') });
});

it.each(Object.entries(DEFAULT_TEMPLATE_FIELDS))(
  'accepts the default %s template as input',
  (_type, fields) => {
    expect(templateFieldsInputSchema.parse(fields)).toEqual(fields);
  },
);
