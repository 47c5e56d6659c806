import type { Speech } from "@/services/speech";

/** Browser voices can be remote services, so the console stands in for the speaker. */
export const browserSpeech: Speech = {
  speakText: (text) => console.info(`Spoken: ${text}`),
  stopSpeaking: () => console.info("Speech stopped"),
};
