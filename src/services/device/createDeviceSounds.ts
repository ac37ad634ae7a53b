import { createAudioPlayer, setAudioModeAsync, type AudioMode, type AudioPlayer } from 'expo-audio';

import type { TimerCue } from '../../lib/timer/timerCue';
import type { SoundPlayer } from '../SoundPlayer';
import { CUE_SOUND_ASSETS } from './cueSounds';

/** Every field is explicit because the iOS defaults differ from the documented ones. */
const AUDIO_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'duckOthers',
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

/** Loads nothing until the first cue, so that start-up does not touch the audio session. */
export function createDeviceSounds(): SoundPlayer {
  const playersByCue: Partial<Record<TimerCue, AudioPlayer>> = {};

  async function playCue(cue: TimerCue): Promise<void> {
    if (!playersByCue[cue]) await setAudioModeAsync(AUDIO_MODE);
    const player = (playersByCue[cue] ??= createAudioPlayer(CUE_SOUND_ASSETS[cue]));
    // A player stays at the end of its sound after playing it.
    await player.seekTo(0);
    player.play();
  }

  return {
    play(cue) {
      playCue(cue).catch((error) => console.warn(`Sound playback failed: cue=${cue}`, error));
    },
  };
}
