export function AiSearchSetting() {
  return null;
}
