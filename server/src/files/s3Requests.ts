import { hash } from 'node:crypto';
import { AwsClient } from 'aws4fetch';

export type S3Settings = {
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
};

export type S3Request = (
  method: 'GET' | 'PUT' | 'DELETE',
  pathInBucket: string,
  body?: Uint8Array,
) => Promise<Response>;

/** `code` is S3's own, such as AccessDenied, or the system's, such as ECONNREFUSED. */
export class S3Error extends Error {
  override readonly name = 'S3Error';
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

const answerTimeoutMs = 20_000;
const slowestBytesPerMs = 250;

/** Enough for error codes and our own keys, which hold nothing that XML escapes. */
export function textsOf(element: string, xml: string): string[] {
  return xml.match(new RegExp(`(?<=<${element}>)[^<]*`, 'g')) ?? [];
}

async function refusalIn(response: Response): Promise<S3Error> {
  const [code = response.statusText] = textsOf('Code', await response.text());
  return new S3Error(
    code === 'NoSuchKey' ? 'ENOENT' : code,
    `the S3 server answered ${response.status} ${code}`,
  );
}

function throwUnreachable({ cause }: Error): never {
  const { code = 'ETIMEDOUT' } = (cause ?? {}) as NodeJS.ErrnoException;
  throw new S3Error(code, `the S3 server can't be reached: ${code}`);
}

export function createS3Requests({
  bucketUrl,
  ...credentials
}: S3Settings): S3Request {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 7 });
  return async (method, pathInBucket, body) => {
    // Only the wait for an answer is timed: a download takes as long as the phone needs.
    const waiting = new AbortController();
    const timer = setTimeout(
      () => waiting.abort(),
      answerTimeoutMs + (body?.length ?? 0) / slowestBytesPerMs,
    );
    const response = await client
      .fetch(`${bucketUrl}/${pathInBucket}`, {
        method,
        body,
        // With this, the store refuses bytes that were changed on the way.
        headers: { 'x-amz-content-sha256': hash('sha256', body ?? '') },
        redirect: 'manual',
        signal: waiting.signal,
      })
      .catch(throwUnreachable)
      .finally(() => clearTimeout(timer));
    if (!response.ok) {
      throw await refusalIn(response);
    }
    return response;
  };
}
