import { line } from '@deskhand/core';
import type { MultipartFile } from '@fastify/multipart';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { invalid } from '../errors';
import type { Download, Upload } from './handlers';

const maxFileNameLength = 255;
const maxFieldBytes = 64 * 1024;

export type Form = {
  typed: Record<string, string>;
  file?: Upload & { tooLarge: boolean };
};

async function toUpload(part: MultipartFile): Promise<Upload> {
  const { filename = '' } = part;
  const name = line(maxFileNameLength).parse(
    filename.slice(-maxFileNameLength),
  );
  return { name: name || 'file', bytes: await part.toBuffer() };
}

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
    return await toUpload(part);
  } catch (error) {
    throw error instanceof
      request.server.multipartErrors.RequestFileTooLargeError
      ? error
      : noFile;
  }
}

/** Reads on past a file that is too large, so that the form can come back with what was typed. */
export async function readForm(
  request: FastifyRequest,
  maxFileBytes: number,
): Promise<Form> {
  const form: Form = { typed: {} };
  const options = {
    limits: { fileSize: maxFileBytes, fieldSize: maxFieldBytes },
    throwFileSizeLimit: false,
  };
  try {
    for await (const part of request.parts(options)) {
      if (part.type === 'field') {
        form.typed[part.fieldname] = String(part.value);
      } else {
        form.file = {
          ...(await toUpload(part)),
          tooLarge: part.file.truncated,
        };
      }
    }
  } catch {
    throw invalid(
      'request',
      'Send this as multipart form data, with one file.',
    );
  }
  return form;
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
