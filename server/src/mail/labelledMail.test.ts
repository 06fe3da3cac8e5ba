import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { addMail, foundAgency, serverForFile } from '../testing';

const dataDir = process.env.DESKHAND_TEST_DATA;
const server = await serverForFile();

const samples = (dataDir ? readdirSync(dataDir) : [])
  .filter(folder => folder.startsWith('mail-'))
  .flatMap(folder =>
    Object.entries(
      JSON.parse(readFileSync(join(dataDir, folder, 'labels.json'), 'utf8')),
    ).map(([file, label]) => [join(folder, file), label]),
  );

describe.skipIf(!dataDir)('labelled mail, delivered over SMTP', () => {
  test.each(samples)('%s matches its labels', async (file, label) => {
    const maya = await foundAgency(server);
    const email = await addMail(server, maya, {
      raw: readFileSync(join(dataDir, file)),
    });

    expect(email).toMatchObject({
      from: label.from,
      subject: label.subject,
      automatic: label.automatic,
    });
    expect(email.bodyText.replace(/\s+/g, ' ')).toContain(label.bodyContains);
    expect(email.attachments.map(({ name }) => name)).toEqual(
      label.attachments,
    );

    const resumes = [];
    for (const { id, name, isResume } of email.attachments) {
      if (isResume) {
        const parsed = await maya.call('parseResume', { params: { id } });
        resumes.push({ name, email: parsed.email });
      }
    }
    expect(resumes).toEqual(label.resumes);
  });
});
