import { accessSync, constants, existsSync, statfsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { filesDirIn } from '../dataDir';
import { findDatabase, type Database } from '../db/database';
import { findIntegrityError } from '../db/sqlite/integrity';
import { upgradeCopyName } from '../db/sqlite/upgradeCopy';
import { getSchemaStatus } from '../db/upgrade';
import { findPassword } from '../features/mailbox/account';
import { checkFileStore } from '../files/checkFileStore';
import { findBytes, openFileStore } from '../files/fileStore';
import type { Settings } from '../settings';
import { SetupError } from '../setupError';
import { createFinding, type Finding } from './finding';

const bytesPerGigabyte = 1024 ** 3;
const fileSampleSize = 10;

const findExistingAncestor = (path: string): string =>
  existsSync(path) || path === dirname(path)
    ? path
    : findExistingAncestor(dirname(path));

export async function* checkFiles(settings: Settings): AsyncGenerator<Finding> {
  const { dataDir, s3 } = settings;
  const directory = findExistingAncestor(dataDir);
  try {
    accessSync(`${directory}/.`, constants.W_OK);
  } catch (cause) {
    throw SetupError.because("Deskhand can't write to DATA_DIR", cause);
  }
  const { bavail, bsize } = statfsSync(directory);
  const freeGigabytes = (bavail * bsize) / bytesPerGigabyte;
  yield createFinding(
    freeGigabytes < 1 ? 'note' : 'ok',
    `${dataDir} has ${freeGigabytes.toFixed(1)} GB free.`,
  );
  // Never create the directory here: doctor may run as a different user from the server.
  if (s3 || existsSync(filesDirIn(dataDir))) {
    await checkFileStore(settings);
    yield createFinding(
      'ok',
      `Files can be stored, read and removed in ${openFileStore(settings).location}.`,
    );
  }
}

async function* checkReferencedFiles(
  settings: Settings,
  { root }: Database,
): AsyncGenerator<Finding> {
  const files = openFileStore(settings);
  const sample = await root
    .selectFrom('files')
    .select('storageKey')
    .limit(fileSampleSize)
    .execute();
  for (const { storageKey } of sample) {
    if (!(await findBytes(files, storageKey))) {
      yield createFinding(
        'problem',
        `It names files that are not in ${files.location}, such as ${storageKey}. Check DATA_DIR and S3_BUCKET_URL.`,
      );
      return;
    }
  }
}

export async function* checkSecretKey(
  settings: Settings,
  { root }: Database,
): AsyncGenerator<Finding> {
  const mailboxes = await root.selectFrom('mailboxes').selectAll().execute();
  const undecryptableMailbox = mailboxes.find(
    mailbox => findPassword(settings, mailbox) === undefined,
  );
  if (undecryptableMailbox) {
    yield createFinding(
      'problem',
      `Mailbox passwords, such as that of ${undecryptableMailbox.address}, were saved under another key. ` +
        'Set the old SECRET_KEY, copy the old secret.key into DATA_DIR, or have managers enter them again.',
    );
  } else if (mailboxes.length > 0) {
    yield createFinding(
      'ok',
      'Its mailbox passwords open with the secret key.',
    );
  }
}

async function* checkContents(
  settings: Settings,
  database: Database,
): AsyncGenerator<Finding> {
  const { root, engine, file } = database;
  const integrityError = file && (await findIntegrityError(root));
  if (integrityError) {
    throw new SetupError(
      `${file} is damaged (${integrityError}). Restore a backup.`,
    );
  }
  const schemaStatus = await getSchemaStatus(database);
  if (schemaStatus === 'current') {
    yield createFinding(
      'ok',
      `${engine.name} answers, and its tables are up to date.`,
    );
    yield* checkSecretKey(settings, database);
    yield* checkReferencedFiles(settings, database);
  } else {
    yield createFinding(
      'note',
      `${engine.name} answers. The next start will ${schemaStatus === 'new' ? 'make' : 'upgrade'} its tables.`,
    );
  }
}

export async function* checkDatabase(
  settings: Settings,
): AsyncGenerator<Finding> {
  const database = await findDatabase(settings);
  if (!database) {
    yield createFinding(
      'note',
      `There is none in ${settings.dataDir} yet. The first start makes it.`,
    );
    return;
  }
  try {
    yield* checkContents(settings, database);
  } finally {
    await database.root.destroy();
  }
  const copy = join(settings.dataDir, upgradeCopyName);
  if (existsSync(copy)) {
    yield createFinding(
      'note',
      `Delete ${copy} once you trust the upgrade: erasing a person does not reach it.`,
    );
  }
}
