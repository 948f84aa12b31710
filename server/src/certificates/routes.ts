import { MAX_CERTIFICATE_BYTES } from '@fruit/domain/certificates/rules';
import { certificate, certificateInput, certificateQuery } from '@fruit/domain/certificates/schema';
import { idParams } from '@fruit/domain/fields';
import { pageOf } from '@fruit/domain/paging';
import { asDownload } from '../platform/http/downloads';
import { attemptOf, noContent } from '../platform/http/replies';
import { readUpload } from '../platform/http/uploads';
import { found, parseInput } from '../platform/refusals';
import type { Feature } from '../platform/services';
import { transact } from '../platform/transaction';
import { findReadableCertificate, listCertificates, presentCertificate, readCertificateFile } from './queries';
import { removeCertificate } from './remove';
import { uploadCertificate } from './upload';

const UPLOAD = {
  consumes: ['multipart/form-data'],
  description: 'Takes `type`, `title`, `productId?`, `expiresAt?` and `file`: a PDF, JPEG or PNG of up to 10 MB.',
  response: { 201: certificate },
};

export const certificateRoutes: Feature = (api, services) => {
  const { db } = services;
  const readable = async (companyId: string, id: string) =>
    presentCertificate(found(await findReadableCertificate(db, companyId, id)));

  api.get(
    '/certificates',
    { schema: { querystring: certificateQuery, response: { 200: pageOf(certificate) } } },
    ({ actor, query }) => listCertificates(db, actor.companyId, query),
  );

  api.get('/certificates/:id', { schema: { params: idParams, response: { 200: certificate } } }, ({ actor, params }) =>
    readable(actor.companyId, params.id),
  );

  api.get(
    '/certificates/:id/file',
    { schema: { params: idParams, description: 'Answers with the file.' } },
    async ({ actor, params }, reply) => {
      const { id, title, mime } = await readable(actor.companyId, params.id);
      return asDownload(reply, title, mime, await readCertificateFile(db, id));
    },
  );

  api.post('/certificates', { config: { access: 'supplier' }, schema: UPLOAD }, async (request, reply) => {
    const { bytes, fields } = await readUpload(request, MAX_CERTIFICATE_BYTES);
    const input = parseInput(certificateInput, fields);
    return reply.code(201).send(await uploadCertificate(services, attemptOf(request), input, bytes));
  });

  api.delete(
    '/certificates/:id',
    { config: { access: 'supplier' }, schema: { params: idParams, response: { 204: noContent } } },
    async ({ actor, params }, reply) => {
      await transact(services, (tx) => removeCertificate(tx, actor.companyId, params.id));
      return reply.code(204).send();
    },
  );
};
