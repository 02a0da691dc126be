import {exportFormatSchema, EXPORT_FILES} from '@foyer/core/accounts/export';
import {formatCsv} from '@foyer/core/csv';
import AdmZip from 'adm-zip';
import {isDate} from 'date-fns/isDate';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {requireUser} from '../http/access';
import type {Api} from '../http/app';

const FORMAT_VERSION = 1;

type RowsByEntity = Record<string, object[]>;

const exportDocumentSchema = z
  .looseObject({formatVersion: z.number(), exportedAt: z.string()})
  .describe('Every other property is the array of one entity’s rows.');

/** Reads every feature's rows from one snapshot, so that they agree with each other. */
function readUserData(
  {db, features}: ServerContext,
  userId: string,
  now: Date,
): Promise<RowsByEntity> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => {
      const rowsByEntity: RowsByEntity = {};
      for (const feature of features) {
        Object.assign(rowsByEntity, await feature.exportUserData?.(transaction, userId, now));
      }
      return rowsByEntity;
    });
}

/** Replaces each array or object in `row` with its JSON text. */
function flattenRow(row: object): object {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => {
      const isNested = typeof value === 'object' && value !== null && !isDate(value);
      return [column, isNested ? JSON.stringify(value) : value];
    }),
  );
}

function createCsvArchive(rowsByEntity: RowsByEntity): Promise<Buffer> {
  const archive = new AdmZip();
  for (const [entity, rows] of Object.entries(rowsByEntity)) {
    archive.addFile(`${entity}.csv`, Buffer.from(formatCsv(rows.map(flattenRow))));
  }
  return archive.toBufferPromise();
}

export function registerExportRoute(api: Api, context: ServerContext): void {
  api.get(
    '/export',
    {
      config: {access: 'account'},
      schema: {
        summary: 'Export all of the user’s data, as JSON or as a ZIP of CSV files',
        querystring: z.object({format: exportFormatSchema.default('json')}),
        response: {
          200: {
            content: {
              [EXPORT_FILES.json.mimeType]: {schema: exportDocumentSchema},
              [EXPORT_FILES.csv.mimeType]: {schema: z.unknown()},
            },
          },
        },
      },
    },
    async (request, reply) => {
      const {format} = request.query;
      const now = context.clock.now();
      const manifest = {formatVersion: FORMAT_VERSION, exportedAt: now.toISOString()};
      const rowsByEntity = await readUserData(context, requireUser(request).id, now);
      const {name, mimeType} = EXPORT_FILES[format];
      reply.type(mimeType).header('content-disposition', `attachment; filename="${name}"`);
      return format === 'json'
        ? {...manifest, ...rowsByEntity}
        : createCsvArchive({manifest: [manifest], ...rowsByEntity});
    },
  );
}
