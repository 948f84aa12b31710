import type { Readable } from 'node:stream';
import { fileName, type MimeType } from '@fruit/domain/files';
import type { FastifyReply } from 'fastify';

const percentEncoded = (name: string) =>
  encodeURIComponent(name).replace(/['()]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);

/** What a route returns to answer with a file. `name` may be a user's text; the extension comes from `mime`. */
export function asDownload<Content extends Buffer | Readable>(
  reply: Pick<FastifyReply, 'header'>,
  name: string,
  mime: MimeType,
  content: Content,
): Content {
  const full = fileName(name, mime);
  const ascii = full.replace(/[^ -~]/g, '_');
  void reply.header('content-type', mime.startsWith('text/') ? `${mime}; charset=utf-8` : mime);
  void reply.header('content-disposition', `attachment; filename="${ascii}"; filename*=UTF-8''${percentEncoded(full)}`);
  return content;
}
