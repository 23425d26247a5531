export class SourcesStore {
  isAvailable() {
    return true;
  }
}
