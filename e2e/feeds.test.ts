import { expect, test } from 'vitest';
import { sampleResume } from '../dev/support/wordFile';
import { tinyPng } from '../server/src/testing/feeds';
import {
  addOpenJob,
  expectText,
  fill,
  foundAgency,
  productForFile,
  tap,
} from './support';

const { server, openPhone } = await productForFile();

test("a visitor applies with JavaScript off, and the card arrives on the owner's open board", async () => {
  const maya = await foundAgency(server);
  const job = await addOpenJob(maya, { publishToWebsite: true });
  const phone = await openPhone(maya, `jobs/job/${job.id}`);
  await expectText(phone, 'No candidates yet');

  const visitor = await openPhone(undefined, undefined, {
    javaScriptEnabled: false,
  });
  await visitor.goto(`${server.url}/feed/${maya.agency.feedToken}`);
  await tap(visitor, /Senior Java Developer/, 'link');
  const attach = (buffer: Buffer) =>
    visitor.getByLabel(/^Resume/).setInputFiles({
      name: 'rosa.docx',
      mimeType: 'application/octet-stream',
      buffer,
    });
  await fill(visitor, 'First name', 'Rosa');
  await fill(visitor, 'Email', 'rosa@example.com');
  await visitor.getByRole('checkbox').check();
  await attach(tinyPng);
  await tap(visitor, 'Send application');
  await expectText(visitor, 'Choose a PDF or Word file');
  await attach(await sampleResume('rosa@example.com'));
  await tap(visitor, 'Send application');
  await expectText(visitor, 'Thank you for applying');

  await phone
    .getByRole('group', { name: 'Applied' })
    .getByRole('button', { name: 'Rosa Delgado, Senior Staff Nurse' })
    .waitFor();
});

test("the careers page takes a manager's logo and colour", async () => {
  const maya = await foundAgency(server);
  const page = await openPhone(maya, 'more/feeds');
  await tap(page, 'Logo, colour and wording');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, /^Add a logo/),
  ]);
  await chooser.setFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: tinyPng,
  });
  await expectText(page, 'logo.png');
  await tap(page, 'Teal');
  await tap(page, 'Save careers page');

  const [site] = await Promise.all([
    page.context().waitForEvent('page'),
    tap(page, 'Open'),
  ]);
  await expectText(site, 'No open jobs right now');
  await site.waitForFunction(() => document.images[0].naturalWidth === 1);
  expect(
    await site.evaluate(
      'getComputedStyle(document.querySelector(".hero")).backgroundColor',
    ),
  ).toBe('rgb(15, 118, 110)');
});
