import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createResumeReader } from '.';
import { listLabelledFiles } from '../../../bench/resumes/labels';
import { markReading } from '../../../bench/resumes/marks';
import { shareOf } from './lists';

const dataDir = process.env.DESKHAND_TEST_DATA;

const targets = {
  'name, email and phone': 0.95,
  title: 0.9,
  location: 0.9,
  'skills found': 0.9,
  'look-alike skills left out': 0.95,
  'resume or not': 0.97,
  'scans: name, email and phone': 0.5,
  'right when not amber': 0.98,
  'not amber when right': 0.9,
  'unreadable files refused': 1,
};

test.skipIf(!dataDir)(
  'the labelled resumes meet every accuracy target',
  async () => {
    const reader = createResumeReader();
    onTestFinished(() => reader.close());
    const files = ['resumes-made', 'resumes-public'].flatMap(folder =>
      listLabelledFiles(join(dataDir, folder)),
    );
    const marks = await Promise.all(
      files.map(async ({ path, label }) =>
        markReading(
          await reader.read(readFileSync(path), { country: 'GB' }),
          label,
        ),
      ),
    );
    for (const [measure, target] of Object.entries(targets)) {
      const measured = marks.flat().filter(mark => mark.measure === measure);
      expect
        .soft(
          shareOf(measured, mark => mark.isRight),
          measure,
        )
        .toBeGreaterThanOrEqual(target);
    }
  },
  240_000,
);
