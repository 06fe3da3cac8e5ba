import { setTimeout as delay } from 'node:timers/promises';
import type { Handler } from '../../http/handlers';
import { scheduleTask } from '../../tasks/task';
import { saveReading, startReading } from './reading';
import { addFile, discardUnlessSaved, storeBytes } from './service';
import { readUploadTask } from './tasks';

/** Within the 15 s after which the app gives up on a request. */
const readTimeoutMs = 12_000;

/** The answer says whether the file is a resume, unless reading it (a long scan) has to finish later. */
export const uploadFile: Handler<'uploadFile'> = async context => {
  const { db, services, write, body } = context;
  const stored = await storeBytes(services, db.agency.id, body);
  const reading =
    !stored.unreadable &&
    (await Promise.race([
      startReading(context, stored).catch(() => undefined),
      delay(readTimeoutMs, undefined, { ref: false }),
    ]));
  const writing = write(async tx => {
    const file = await addFile(tx, stored);
    if (reading) {
      return saveReading(tx, file.id, reading);
    }
    if (!stored.unreadable) {
      await scheduleTask(tx, readUploadTask, { fileId: file.id });
    }
    return file;
  });
  // A repeated request is answered with the first one's file.
  return discardUnlessSaved(
    services,
    [stored],
    writing,
    file => file.storageKey === stored.storageKey,
  );
};
