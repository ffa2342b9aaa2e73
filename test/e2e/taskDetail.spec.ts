import { THEMES } from '../../src/constants/theme';
import { createDevice, createTask, getRow, listRows } from '../support/factories';
import { expect, test } from '../support/playwright';
import { getButton, getTextbox, openTask } from '../support/playwright/screenSteps';

const SAVED_BANNER = /^Completed at .* · saved to the office$/;

function formatRgb(hexColor) {
  return `rgb(${hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16))
    .join(', ')})`;
}

/** Returns a function that gives the number of taps since this call. */
async function countTaps(page) {
  let tapCount = 0;
  await page.exposeFunction('recordTap', () => tapCount++);
  await page.evaluate("document.addEventListener('pointerdown', () => window.recordTap(), true)");
  return () => tapCount;
}

test('acceptance check 1: Assign Hardware with a note and no device completes and saves the note', async ({
  page,
  app,
  technician,
}) => {
  const task = await createTask(technician);
  await app.signIn(technician);
  await openTask(page);

  await getTextbox(page, 'Note').fill('Subscriber is keeping their own router.');
  await getButton(page, 'Complete').click();

  await expect(page.getByText(SAVED_BANNER)).toBeVisible();
  expect(await getRow('tasks', { id: task.id })).toMatchObject({ status: 'completed' });
  expect(await listRows('notes', { taskId: task.id })).toMatchObject([
    { body: 'Subscriber is keeping their own router.' },
  ]);
});

test('acceptance check 2: Assign Hardware with no device and no note asks for one of them', async ({
  page,
  app,
  technician,
}) => {
  const task = await createTask(technician);
  await app.signIn(technician);
  await openTask(page);

  await getButton(page, 'Complete').click();

  await expect(page.getByText('Add a device or write a note to complete this task.')).toBeInViewport();
  expect(await getRow('tasks', { id: task.id })).toMatchObject({ status: 'in_progress' });
});

test('acceptance check 3: every field of a completed task is greyed out and cannot be edited', async ({
  page,
  app,
  technician,
}) => {
  const fields = {
    opticalPowerDbm: '-19.4',
    downloadMbps: '938',
    uploadMbps: '921',
    dropType: 'buried',
    ontLocation: 'Garage',
    terminalPort: 'T4/2',
  };
  await createTask(technician, { type: 'install', status: 'completed', fields });
  await app.signIn(technician);

  await openTask(page);

  for (const value of [
    '-19.4 dBm',
    '938 Mbps',
    '921 Mbps',
    'Buried',
    'Garage',
    'T4/2',
    'No hardware assigned',
    'No note',
  ]) {
    await expect(page.getByText(value, { exact: true })).toHaveCSS(
      'color',
      formatRgb(THEMES.light.colors.textMuted),
    );
  }
  await expect(page.getByRole('textbox').or(page.getByRole('radio'))).toHaveCount(0);
});

test('a note-only Assign Hardware takes 4 taps from the list', async ({ page, app, technician }) => {
  await createTask(technician, { status: 'open' });
  await app.signIn(technician);
  const getTapCount = await countTaps(page);

  await openTask(page);
  await getButton(page, 'Start').click();
  await getTextbox(page, 'Note').click();
  await page.keyboard.type('No hardware needed.');
  await getButton(page, 'Complete').click();

  await expect(page.getByText(SAVED_BANNER)).toBeVisible();
  expect(getTapCount()).toBe(4);
});

test('Assign Hardware with one scanned device takes 5 taps from the list', async ({
  page,
  app,
  tenant,
  technician,
}) => {
  const device = await createDevice(tenant);
  await createTask(technician, { status: 'open' });
  await app.signIn(technician);
  const getTapCount = await countTaps(page);

  await openTask(page);
  await getButton(page, 'Start').click();
  await getButton(page, 'Scan barcode').click();
  await app.scanBarcode(device.serial as string);
  await expect(page.getByText('Added', { exact: true })).toBeVisible();
  await getButton(page, 'Done').click();
  await getButton(page, 'Complete').click();

  await expect(page.getByText(SAVED_BANNER)).toBeVisible();
  expect(getTapCount()).toBe(5);
  expect(await getRow('devices', { id: device.id })).toMatchObject({ state: 'installed' });
});

test('Complete scrolls to the first missing field', async ({ page, app, technician }) => {
  await createTask(technician, { type: 'install' });
  await app.signIn(technician);
  await openTask(page);
  await getButton(page, "Can't finish this task?").scrollIntoViewIfNeeded();
  await expect(getTextbox(page, 'Light level at the ONT')).not.toBeInViewport();

  await getButton(page, 'Complete').click();

  await expect(getTextbox(page, 'Light level at the ONT')).toBeInViewport({ ratio: 1 });
});

test('a double tap on Start does not complete the task', async ({ page, app, technician }) => {
  await createTask(technician, { status: 'open' });
  await app.signIn(technician);
  await openTask(page);
  await getTextbox(page, 'Note').fill('Typed on the way.');

  await getButton(page, 'Start').dblclick({ delay: 60 });

  await expect(getButton(page, 'Complete')).toBeEnabled();
  await expect(getTextbox(page, 'Note')).toHaveValue('Typed on the way.');
});

test('a double tap on Save note does not complete the task under the sheet', async ({
  page,
  app,
  technician,
}) => {
  await createTask(technician);
  await app.signIn(technician);
  await openTask(page);
  const { x, y, width } = await getButton(page, 'Complete').boundingBox();
  await getButton(page, 'Add note').click();
  await getTextbox(page, 'Your note').fill('Waiting for the landlord.');
  await getButton(page, 'Save note').click({ trial: true });

  await page.mouse.dblclick(x + width / 2, y + 12, { delay: 100 });

  await expect(page.getByText('Notes · 1')).toBeVisible();
  await getButton(page, 'Complete').click({ trial: true });
  await expect(page.getByText(/^Completed at/)).toBeHidden();
});

test("Can't finish focuses the note that the reason Other requires", async ({ page, app, technician }) => {
  await createTask(technician);
  await app.signIn(technician);
  await openTask(page);
  await getButton(page, "Can't finish this task?").click();
  await page.getByRole('radio', { name: 'Other' }).click();

  await getButton(page, 'Tell the office').click();

  await expect(getTextbox(page, 'Note for the office')).toBeFocused();
});
