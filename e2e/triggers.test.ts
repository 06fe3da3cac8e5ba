import { expect, test } from 'vitest';
import {
  addCard,
  addOpenJob,
  expectText,
  foundAgency,
  productForFile,
  tap,
} from './support';

const { server, openPhone } = await productForFile();

async function mailTo(address: string) {
  server.clock.advance(20_000);
  await server.tasks.settle();
  return server.mailbox.messages.filter(mail =>
    mail.recipients.includes(address),
  );
}

test('acceptance check 7: trigger', async () => {
  const maya = await foundAgency(server);
  const job = await addOpenJob(maya);
  const email = 'amara@example.com';
  await addCard(maya, job.id, { email });
  const page = await openPhone(maya, 'more');

  await tap(page, /Email triggers/);
  await expectText(page, 'No triggers yet');
  await tap(page, 'New trigger');
  await tap(page, 'Stage');
  await tap(page, 'Offer', 'radio');
  await tap(page, 'Template');
  await tap(page, 'Offer next steps', 'radio');
  await tap(page, 'Save trigger');
  await expectText(page, 'Sends Offer next steps');

  await tap(page, 'Back');
  await tap(page, 'Jobs', 'tab');
  await tap(page, /Senior Java Developer/);
  let moves = 0;
  async function move(from: string, choice: string) {
    await tap(page, new RegExp(`^${from},`));
    await tap(page, new RegExp(`^Amara Osei, ${from}`));
    await tap(page, choice);
    moves += 1;
    await expect
      .poll(
        async () => (await maya.call('listActivity')).counts[0]?.stageMoves,
        { timeout: 10_000 },
      )
      .toBe(moves);
  }

  await move('Applied', 'Move to Offer, sends Offer next steps');
  await expectText(page, 'Undo also stops the email');
  expect(await mailTo(email)).toMatchObject([
    { subject: 'Next steps for Senior Java Developer at Larkfield Pay' },
  ]);

  await move('Offer', 'Move to Screening');
  await move('Screening', 'Move to Offer, sends Offer next steps');
  expect(await mailTo(email)).toHaveLength(2);

  await tap(page, 'Back');
  await tap(page, 'Activity', 'tab');
  await expectText(page, 'Email sent to Amara Osei');
  await tap(page, 'More', 'tab');
  await tap(page, /Email triggers/);
  await tap(page, 'Log', 'tab');
  await page.getByText('Sent', { exact: true }).nth(1).waitFor();
});
