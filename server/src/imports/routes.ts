import multipart from '@fastify/multipart';
import {booleanParamSchema} from '@foyer/core/catalogue/filters';
import {
  importOptionsSchema,
  importReportSchema,
  MAX_IMPORT_MEGABYTES,
  pendingImportSchema,
} from '@foyer/core/imports/report';
import type {FastifyRequest} from 'fastify';
import type {ServerContext} from '../context';
import {requireUser} from '../http/access';
import type {Api} from '../http/app';
import {ApiError} from '../http/errors';
import {fileNameSchema, type ImportFile, MEGABYTE} from './archive';
import {createTooLargeError} from './errors';
import {importFile} from './importFile';
import {getPendingImport} from './pendingRows';

async function readUpload(request: FastifyRequest): Promise<ImportFile> {
  try {
    const part = await request.file({
      limits: {fileSize: MAX_IMPORT_MEGABYTES * MEGABYTE, parts: 10},
    });
    if (part) {
      return {name: fileNameSchema.parse(part.filename), bytes: await part.toBuffer()};
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw createTooLargeError(`${MAX_IMPORT_MEGABYTES} MB`);
    }
    request.log.debug({err: error}, 'Malformed multipart body');
  }
  throw new ApiError(400, 'invalid_request', 'Send the file as the multipart field “file”.');
}

export async function registerImportRoutes(api: Api, context: ServerContext): Promise<void> {
  await api.register(multipart);

  api.post(
    '/imports',
    {
      config: {access: 'member'},
      schema: {
        summary: 'Import a CSV or ZIP, sent as the multipart field `file`',
        description:
          'An ambiguous file gets a 422 reply with the code `ambiguous_file`. Repeat the request with the parameter that its `question` names, set to one of its `answers`.',
        consumes: ['multipart/form-data'],
        querystring: importOptionsSchema.extend({preview: booleanParamSchema.default(false)}),
        response: {200: importReportSchema},
      },
    },
    async request =>
      importFile(context, requireUser(request), await readUpload(request), request.query),
  );

  api.get(
    '/imports/pending',
    {
      config: {access: 'account'},
      schema: {
        summary: 'Get the state of imported rows whose titles had to be fetched',
        response: {200: pendingImportSchema},
      },
    },
    request => getPendingImport(context.db, requireUser(request).id),
  );
}
