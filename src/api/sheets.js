import {SHEET_TYPES, sheetFileName} from '@ongi/rules/sheets/vocabulary';
import {path} from './client.js';

export const sheetCalls = ({signedIn}) => ({
  /** `query` is `{dryRun: true}` for a preview, or that preview's `{plan}` to save it. */
  send({kind, file, mapping, query}) {
    const form = new FormData();
    form.append('mapping', JSON.stringify(mapping));
    form.append('file', file);
    return signedIn.post(path`/admin/import/${kind}`, form, {
      params: query,
      headers: {'content-type': 'multipart/form-data'},
    });
  },
  download: ({content, kind, format}) =>
    signedIn.download(
      path`/admin/${content}/${kind}`,
      {format},
      {name: sheetFileName({content, kind, format}), type: SHEET_TYPES[format]},
    ),
});
