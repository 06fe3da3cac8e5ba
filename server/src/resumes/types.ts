import type { ParsedResume } from '@deskhand/core';

export type ResumeFormat = 'pdf' | 'docx' | 'doc';

/** Evidence from outside the file. */
export type ResumeHints = {
  /** The agency's country, as an ISO code. */
  country: string;
  fileName?: string;
  /** `relayed` marks a forwarded sender or a Reply-To. */
  sender?: { name: string; email: string; relayed: boolean };
};

export type ResumeDetails = Omit<ParsedResume, 'fileId'>;

export type ResumeReading =
  | { status: 'read'; text: string; isResume: boolean; resume: ResumeDetails }
  | { status: 'unreadable' };

export type ReadRequest = {
  bytes: Uint8Array;
  format: ResumeFormat;
  hints: ResumeHints;
};

/** `needsOcr` when the text held no resume and some pages are pictures. */
export type TextReading = { reading: ResumeReading; needsOcr: boolean };
