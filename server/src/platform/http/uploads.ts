import { MEGABYTE } from '@fruit/domain/files';
import type { FastifyRequest } from 'fastify';
import { invalid, Refusal, refusal } from '../refusals';

export interface Upload {
  bytes: Buffer;
  /** The text fields, before or after the file, without the blank ones. Check them with `parseInput`. */
  fields: Record<string, unknown>;
}

const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 16_384 };

type MultipartRequest = Pick<FastifyRequest, 'isMultipart' | 'parts'>;

async function readParts(request: MultipartRequest, maxBytes: number): Promise<Upload> {
  const fields: Upload['fields'] = {};
  let bytes: Buffer | undefined;
  const options = { limits: { ...FORM_LIMITS, fileSize: maxBytes }, throwFileSizeLimit: false };
  for await (const part of request.parts(options)) {
    if (part.type === 'field') {
      if (part.value !== '') fields[part.fieldname] = part.value;
      continue;
    }
    // The rest of an oversized file is read and dropped: a client that is cut off while sending never sees the answer.
    const content = await part.toBuffer();
    if (part.file.truncated)
      throw refusal(413, 'file_too_large', { field: 'file', params: { max: maxBytes / MEGABYTE } });
    if (part.fieldname === 'file') bytes = content;
  }
  if (!bytes) throw invalid('file', 'required');
  return { bytes, fields };
}

/** Reads a multipart form with one file, named `file`, of at most `maxBytes`. */
export async function readUpload(request: MultipartRequest, maxBytes: number): Promise<Upload> {
  if (!request.isMultipart()) throw refusal(415, 'unsupported_media_type');
  try {
    return await readParts(request, maxBytes);
  } catch (error) {
    // The parser gives a status to an exceeded limit, but none to a broken body.
    const hasStatus = error instanceof Refusal || (error instanceof Error && 'statusCode' in error);
    throw hasStatus ? error : refusal(422, 'malformed_request');
  }
}
