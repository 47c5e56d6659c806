import * as ExpoSpeech from "expo-speech";

import type { Speech } from "../speech";

export const deviceSpeech: Speech = {
  // The app's strings are English, whatever the phone's language.
  speakText: (text) => ExpoSpeech.speak(text, { language: "en" }),
  stopSpeaking: () => void ExpoSpeech.stop(),
};
