import { line } from '@deskhand/core';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { invalid } from '../errors';
import type { Download, Upload } from './handlers';

const maxFileNameLength = 255;

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const noFile = invalid(
    'file',
    'Send one file, as multipart form data in the field "file".',
  );
  try {
    const part = await request.file();
    if (part?.fieldname !== 'file') {
      throw noFile;
    }
    const name = line(maxFileNameLength).parse(
      part.filename.slice(-maxFileNameLength),
    );
    return { name: name || 'file', bytes: await part.toBuffer() };
  } catch (error) {
    throw error instanceof
      request.server.multipartErrors.RequestFileTooLargeError
      ? error
      : noFile;
  }
}

/** Always an attachment, so that no stored file is ever shown as a page of ours. */
export function sendDownload(
  reply: FastifyReply,
  { name, mime, content }: Download,
): FastifyReply {
  return reply
    .header('content-disposition', contentDisposition(name))
    .header('content-security-policy', "sandbox; default-src 'none'")
    .type(mime)
    .send(content);
}
