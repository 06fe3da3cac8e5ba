import { ApiError } from '@deskhand/core';
import type { Handler } from '../../http/handlers';
import { saveReading, startReading } from './reading';
import { getResumeFile } from './service';

/**
 * Answers from the stored reading, or else reads the file at once: also one marked
 * unreadable, which may only have run out of time on a busy machine.
 */
export const parseResume: Handler<'parseResume'> = async context => {
  const { db, write, params } = context;
  const file = await getResumeFile(db, params.id);
  const stored = await db.find('fileTexts', file.id);
  if (stored) {
    return { ...stored.resume, fileId: file.id };
  }
  const reading = await startReading(context, file);
  if (reading.status !== 'read') {
    throw new ApiError(422, {
      code: 'unreadable_resume',
      message: "Couldn't read this resume — enter details manually.",
    });
  }
  return write(async tx => {
    await saveReading(tx, file.id, reading);
    return { ...reading.resume, fileId: file.id };
  });
};
