import {choice, text, z} from '@ongi/rules/fields';
import {
  SHEET_KINDS,
  SHEET_TYPES,
  sheetFileName,
} from '@ongi/rules/sheets/vocabulary';
import {createTurns} from '@ongi/rules/turns';
import {inSheetProcess} from './inSheetProcess.js';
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
  const {settings, clock, catalog} = app;
  // Uploads wait on disk, and one process runs at a time.
  const inTurn = createTurns();
  const run = (task, input) =>
    inTurn(() =>
      inSheetProcess({task, input, databaseUrl: settings.DATABASE_URL}),
    );

  function addDownload(content, kind, summary) {
    app.get(`/admin/${content}/${kind}`, {
      config,
      schema: {summary, querystring: downloadQuery},
      async handler({query: {format}}, reply) {
        const file = await run(content, {kind, format});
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
      async handler(request, reply) {
        const {query} = request;
        const upload = await receiveSheet(request, kind);
        const json = await run('import', {
          kind,
          now: clock.now(),
          ...upload,
          ...query,
        });
        if (!query.dryRun) {
          catalog.forget();
        }
        reply.type('application/json; charset=utf-8');
        return json;
      },
    });
    addDownload(
      'export',
      kind,
      `All ${kind} as a sheet that imports back unchanged`,
    );
    addDownload(
      'template',
      kind,
      `A sheet of ${kind} to fill in, with one example row`,
    );
  }
}
