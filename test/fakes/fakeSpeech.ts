/** Records the texts that were spoken. */
export function createFakeSpeech() {
  const spokenTexts: string[] = [];
  return {
    spokenTexts,
    speakText: (text: string) => void spokenTexts.push(text),
    stopSpeaking() {},
  };
}
