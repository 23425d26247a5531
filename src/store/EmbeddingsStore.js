export class EmbeddingsStore {}
