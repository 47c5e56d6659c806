import * as ExpoSpeech from "expo-speech";

import type { Speech } from "../speech";

const SPEECH_OPTIONS: ExpoSpeech.SpeechOptions = {
  // The app's strings are English, whatever the phone's language.
  language: "en",
  // iOS silences an app's default audio session while the phone is locked or on silent.
  useApplicationAudioSession: false,
};

export const deviceSpeech: Speech = {
  speakText: (text) => ExpoSpeech.speak(text, SPEECH_OPTIONS),
  stopSpeaking: () => void ExpoSpeech.stop(),
};
