import {MAX_SHEET_BYTES} from '@ongi/rules/sheets/limits';

export const chooseFiles = attributes =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...attributes,
    });
    input.onchange = input.oncancel = () => resolve([...input.files]);
    input.click();
  });

export const files = {
  async pickSheet() {
    const [file] = await chooseFiles({accept: '.csv,.tsv,.txt,.xlsx'});
    if (!file) {
      return null;
    }
    const {name, size} = file;
    // A copy, since a browser cannot send a file that was saved again after it was picked.
    const bytes = await file.slice(0, MAX_SHEET_BYTES + 1).arrayBuffer();
    return {name, size, file: new File([bytes], name)};
  },
  async save({name, type, base64}) {
    const href = `data:${type};base64,${base64}`;
    Object.assign(document.createElement('a'), {href, download: name}).click();
  },
};
