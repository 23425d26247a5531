import { selectFiles } from './browser';

/** Presses a button of the topmost dialog or sheet. */
export function pressDialogButton(page, name) {
  return page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();
}

/** Selects the files `names` in the Browser and starts Move, Copy, Delete or Rename. */
export async function startFileAction(page, actionName, names) {
  await selectFiles(page, names);
  if (actionName === 'Rename') {
    await page.getByRole('button', { name: 'More', exact: true }).click();
  }
  await page.getByRole('button', { name: actionName, exact: true }).click();
}

export const getNameField = (page) => page.getByRole('textbox', { name: 'Name', exact: true });
