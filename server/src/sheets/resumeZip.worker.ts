import { importLimits, maxResumeBytes } from '@deskhand/core';
import { listEntries, unpackEntry } from './archive';
import { refuseOver } from './fileRefusal';
import { serveCalls } from './serveCalls';

/** Folders, and what macOS, Windows and Word leave beside people's own files. */
const clutter = /(^|\/)(__MACOSX\/|\.[^./]|~\$|Thumbs\.db$|desktop\.ini$)|\/$/;

let zip: Uint8Array;

const calls = {
  open(bytes: Uint8Array): { path: string; tooLarge: boolean }[] {
    zip = bytes;
    const entries = listEntries(zip).filter(({ name }) => !clutter.test(name));
    refuseOver(importLimits.resumes, entries.length, 'resumes');
    return entries.map(({ name, originalSize }) => ({
      path: name,
      tooLarge: originalSize > maxResumeBytes,
    }));
  },
  /** Gives nothing for an entry that is locked or damaged. */
  unpack(path: string): Uint8Array | undefined {
    try {
      return unpackEntry(zip, path);
    } catch {
      return undefined;
    }
  },
};

export type ZipCalls = typeof calls;

serveCalls(calls);
