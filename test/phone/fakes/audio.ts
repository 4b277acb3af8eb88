// expo-audio.

export const speaker = {
  mode: null,
  played: [],
  reset: () => void (speaker.played = []),
};

export const expoAudio = {
  setAudioModeAsync: async (mode) => void (speaker.mode = mode),
  createAudioPlayer: (source) => ({ play: () => speaker.played.push(source), seekTo: async () => {} }),
};
