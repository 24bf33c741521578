import { maxSpeechInputLength, speak, stop } from "expo-speech";

export type Speech = {
  /** Calls onEnd when speech finishes, is stopped or fails. */
  speakText: (text: string, onEnd: () => void) => void;
  stopSpeaking: () => void;
};

const SPEECH_RATE = 0.9;

export const speech: Speech = {
  speakText: (text, onEnd) =>
    speak(text.slice(0, maxSpeechInputLength), {
      rate: SPEECH_RATE,
      // The system's own audio session plays while the ring switch of an iPhone is on silent.
      useApplicationAudioSession: false,
      onDone: onEnd,
      onStopped: onEnd,
      onError: onEnd,
    }),
  stopSpeaking: () => void stop(),
};
