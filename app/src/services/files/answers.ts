export class DownloadRefusedError extends Error {
  readonly status: number;
  readonly body: unknown;

  constructor(status: number, body: unknown) {
    super(`The download was refused with status ${status}.`);
    this.name = 'DownloadRefusedError';
    this.status = status;
    this.body = body;
  }
}

/** A proxy or a Wi-Fi portal may answer with a page in place of our JSON. */
export function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}
