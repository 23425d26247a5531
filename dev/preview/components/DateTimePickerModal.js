export function DateTimePickerModal() {
  return null;
}
