import { TextDecoder } from '@exodus/bytes/encoding.js';
import { openSheet, type OpenSheet } from './openSheet';
import { serveCalls } from './serveCalls';
import type { ReadRow, SheetOptions, SheetOutline } from './types';

// Node 20's own decoder garbles ’, € and – in Windows-1252.
Object.assign(globalThis, { TextDecoder });

let sheet: OpenSheet;

const calls = {
  async open(bytes: Uint8Array, options: SheetOptions): Promise<SheetOutline> {
    sheet = await openSheet(bytes, options);
    return sheet.outline;
  },
  read: (from: number, count: number): ReadRow[] => sheet.read(from, count),
};

export type SheetCalls = typeof calls;

serveCalls(calls);
