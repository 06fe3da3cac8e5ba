import { ApiError, line } from '@deskhand/core';
import type { MultipartFile } from '@fastify/multipart';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createByteBudget } from '../network/byteBudget';
import { invalid, tooLarge, tooMany } from '../errors';
import type { Download, Upload } from './handlers';
import { limits, megabyte } from './limits';

const maxFileNameLength = 255;

type FormFile = Upload & { tooLarge: boolean };
export type Form = { typed: Record<string, string>; file?: FormFile };

const hold = createByteBudget(limits.heldUploadMegabytes * megabyte);

function readFile({ file, filename = '' }: MultipartFile): Promise<FormFile> {
  // FormData sends a double quote in `filename` as %22.
  const name = line(maxFileNameLength).parse(
    filename.replaceAll('%22', '"').slice(-maxFileNameLength),
  );
  return hold(file, async chunks => {
    if (!chunks) {
      throw tooMany(
        'too_many_uploads',
        'Too many files are arriving at once. Try again.',
      );
    }
    return {
      name: name || 'file',
      bytes: Buffer.concat(chunks),
      tooLarge: file.truncated,
    };
  });
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const noFile = invalid(
    'file',
    'Send one file, as multipart form data in the field "file".',
  );
  try {
    const part = await request.file({ throwFileSizeLimit: false });
    if (part?.fieldname !== 'file') {
      throw noFile;
    }
    const file = await readFile(part);
    if (file.tooLarge) {
      throw tooLarge(`Choose a file up to ${limits.uploadMegabytes} MB.`);
    }
    return file;
  } catch (error) {
    throw error instanceof ApiError ? error : noFile;
  }
}

/** Reads on past a file that is too large, so that the form can come back with what was typed. */
export async function readForm(
  request: FastifyRequest,
  maxFileBytes: number,
): Promise<Form> {
  const form: Form = { typed: {} };
  const options = {
    limits: { fileSize: maxFileBytes },
    throwFileSizeLimit: false,
  };
  try {
    for await (const part of request.parts(options)) {
      if (part.type === 'field') {
        form.typed[part.fieldname] = String(part.value);
      } else {
        form.file = await readFile(part);
      }
    }
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : invalid('request', 'Send this as multipart form data, with one file.');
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
