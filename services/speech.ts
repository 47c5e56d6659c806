export interface Speech {
  /** Queues `text` after anything that is still being spoken. */
  speakText(text: string): void;
  stopSpeaking(): void;
}
