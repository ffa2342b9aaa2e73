import { createTask, createTaskNote } from '../support/factories';
import { createTicket } from '../support/factories/tickets';
import { expect, test } from '../support/playwright';
import { getButton, goBack, openTask } from '../support/playwright/screenSteps';
import { chooseOption, getTicketRow, openTicketsTab } from '../support/playwright/ticketSteps';

/** Waits for `text`, which shows that the record has loaded, and checks everything on screen. */
async function expectNoDeleteAction(page, text) {
  await page.getByText(text).last().waitFor();
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/delete|remove|erase/i);
}

test('acceptance check 12: a task, an account, a ticket and their notes have no delete action', async ({
  page,
  app,
  technician,
}) => {
  await createTaskNote(await createTask(technician), { body: 'Gate code is 4182.' });
  await createTicket(technician);
  await app.signIn(technician);

  await openTask(page);
  await expectNoDeleteAction(page, 'Gate code is 4182.');
  await page.getByRole('button', { name: /Dana Okafor/ }).click();
  await expectNoDeleteAction(page, 'Text subscriber');
  await goBack(page);
  await getButton(page, 'Complete').waitFor();
  await goBack(page);

  await openTicketsTab(page);
  await getTicketRow(page).click();
  await expectNoDeleteAction(page, 'Priority');
  await chooseOption(page, 'Ticket sections', /^Notes/);
  await expectNoDeleteAction(page, 'Add note');
  await chooseOption(page, 'Ticket sections', /^Attachments/);
  await expectNoDeleteAction(page, 'No attachments yet');
});
