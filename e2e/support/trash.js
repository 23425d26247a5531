/** Opens the Trash screen from a main screen. */
export async function openTrash(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Trash/ }).click();
}
