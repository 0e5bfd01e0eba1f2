import {choice, text, z} from '@ongi/rules/fields';
import {
  SHEET_KINDS,
  SHEET_TYPES,
  sheetFileName,
} from '@ongi/rules/sheets/vocabulary';
import {createTurns} from '@ongi/rules/turns';
import {previewSheet, saveSheet} from './importing.js';
import {inFileProcess} from './inFileProcess.js';
import {loadForExport} from './records.js';
import {receiveSheet} from './upload.js';

const config = {access: 'curator'};

const importQuery = z.object({
  dryRun: z.stringbool().default(false),
  plan: text({max: 64}).optional(),
});

const downloadQuery = z.object({
  format: choice(Object.keys(SHEET_TYPES)).default('csv'),
});

export default async function sheets(app) {
  // Uploads wait on disk, and one sheet at a time is in memory.
  const inTurn = createTurns();

  function addDownload({content, kind, summary, load}) {
    app.get(`/admin/${content}/${kind}`, {
      config,
      schema: {summary, querystring: downloadQuery},
      async handler({query: {format}}, reply) {
        const file = await inTurn(async () =>
          inFileProcess(content, {kind, format, records: await load?.()}),
        );
        const name = sheetFileName({content, kind, format});
        reply
          .type(SHEET_TYPES[format])
          .header('content-disposition', `attachment; filename="${name}"`);
        return file;
      },
    });
  }

  for (const kind of SHEET_KINDS) {
    app.post(`/admin/import/${kind}`, {
      config,
      schema: {
        summary: `Import ${kind} from the CSV or XLSX in the multipart field "file"`,
        consumes: ['multipart/form-data'],
        querystring: importQuery,
      },
      async handler(request) {
        const {dryRun, plan} = request.query;
        const upload = await receiveSheet(request, kind);
        return inTurn(async () => {
          const sheet = {
            kind,
            ...(await inFileProcess('read', {kind, ...upload})),
          };
          return dryRun
            ? previewSheet(app, sheet)
            : saveSheet(app, sheet, plan);
        });
      },
    });
    addDownload({
      content: 'export',
      kind,
      summary: `All ${kind} as a sheet that imports back unchanged`,
      load: () => loadForExport(app.db, kind),
    });
    addDownload({
      content: 'template',
      kind,
      summary: `A sheet of ${kind} to fill in, with one example row`,
    });
  }
}
