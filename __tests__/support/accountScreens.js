export const field = (page, name) =>
  page.getByRole('textbox', {name, exact: true});

/** Taps a button by part of its name, as a row's name includes its detail. */
export const tapRow = (page, name) => page.getByRole('button', {name}).click();

export const chooseAtProvider = (page, choice) =>
  tapRow(page.getByRole('dialog', {name: /stand-in$/}), choice);
