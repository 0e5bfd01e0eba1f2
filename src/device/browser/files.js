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
    return file ? {name: file.name, size: file.size, file} : null;
  },
  async save({name, type, base64}) {
    const href = `data:${type};base64,${base64}`;
    Object.assign(document.createElement('a'), {href, download: name}).click();
  },
};
