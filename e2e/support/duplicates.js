/** Runs a search from any tab. `sourceNames` are toggled first. */
export async function findDuplicates(page, { level, sourceNames = [] }) {
  await page.getByRole('tab', { name: 'Duplicates' }).click();
  for (const name of sourceNames) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('radio', { name: level }).click();
  await page.getByRole('button', { name: 'Find duplicates' }).click();
}

/** Returns the row of a group's member. `status` is Keep, Marked, Keep too, Offline or Changed. */
export function getMember(page, name, status) {
  return page.getByRole('button', { name: `${name}, ${status}, ` });
}
