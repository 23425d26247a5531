// exifr 7.1.3 reads navigator.userAgent on import. React Native defines navigator without it.
if (globalThis.navigator) {
  globalThis.navigator.userAgent ??= '';
}
