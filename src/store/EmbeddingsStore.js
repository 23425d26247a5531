import { action, makeObservable, observableRef } from 'mobx';
import { EVENTS } from '@/core/events';

export class EmbeddingsStore {
  constructor({ embeddings, embeddingService, events }, { queryClient, settings }) {
    this.embeddings = embeddings;
    this.queryClient = queryClient;
    this.settings = settings;
    this.endpoint = embeddingService.endpoint;
    this.progress = embeddings.getProgress();
    makeObservable(this, { progress: observableRef, setProgress: action });
    events.on(EVENTS.embeddingProgress, (progress) => this.setProgress(progress));
  }

  get isEnabled() {
    return this.endpoint !== null && this.settings.values.aiEnabled;
  }

  setProgress(progress) {
    this.progress = progress;
  }

  /** An input is sent once per launch. A failure is not cached, so searching again retries. */
  fetchVector(queryKey, queryFn) {
    return this.queryClient.fetchQuery({
      queryKey,
      queryFn,
      staleTime: Infinity,
      gcTime: Infinity,
    });
  }

  fetchTextVector(prompt) {
    return this.fetchVector(['textVector', prompt], () => this.embeddings.embedText(prompt));
  }

  fetchImageVector(uri) {
    return this.fetchVector(['imageVector', uri], () => this.embeddings.embedImage(uri));
  }
}
