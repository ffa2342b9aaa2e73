import { createTask, getRow } from '../support/factories';
import { createTicket } from '../support/factories/tickets';
import { expect, test } from '../support/playwright';
import { chooseFiles, drawPhoto, openTaskPhotos, takePhoto } from '../support/playwright/attachmentSteps';
import { getButton } from '../support/playwright/screenSteps';
import { chooseOption, getTicketRow, openTicketsTab } from '../support/playwright/ticketSteps';

test('acceptance check 10: a photo added to a ticket shows a thumbnail as pending and then uploaded', async ({
  page,
  app,
  technician,
}) => {
  const ticket = await createTicket(technician);
  await app.signIn(technician);
  await openTicketsTab(page);
  await getTicketRow(page).click();
  await chooseOption(page, 'Ticket sections', /^Attachments/);
  const heldAnnouncement = new Promise((resolve) => void page.route('**/attachments', resolve));

  await takePhoto(page, await drawPhoto(page, 'ont.png'));

  await expect(getButton(page, 'Photo ont.jpg, Pending').locator('img')).toBeVisible();
  await (await heldAnnouncement).continue();
  await expect(getButton(page, 'Photo ont.jpg, Uploaded').locator('img').last()).toBeVisible();
  expect(await getRow('attachments', { ticketId: ticket.id })).toMatchObject({
    mime: 'image/jpeg',
    uploadState: 'uploaded',
  });
});

test('a photo added offline survives a restart, uploads, and opens reduced and zoomable', async ({
  page,
  app,
  technician,
}) => {
  await createTask(technician);
  await app.signIn(technician);
  await openTaskPhotos(page);
  await app.goOffline();
  await chooseFiles(page, 'Gallery', await drawPhoto(page, 'ont.png', { width: 4000 }));
  await getButton(page, 'Photo ont.jpg, Pending').waitFor();

  await app.restart();
  await openTaskPhotos(page);
  await app.goOnline();
  await getButton(page, 'Photo ont.jpg, Uploaded').click();

  const photo = page.getByRole('img', { name: 'ont.jpg' });
  await expect(photo).toHaveJSProperty('naturalWidth', 2560);
  await photo.dblclick({ delay: 30 });
  await expect.poll(async () => Math.round((await photo.boundingBox()).width)).toBe(3 * 390);
});
