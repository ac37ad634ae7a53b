import type { TimerCue } from '../../src/lib/timer/timerCue';
import type { SoundPlayer } from '../../src/services/SoundPlayer';

export interface FakeSounds extends SoundPlayer {
  playedCues: TimerCue[];
}

export function createFakeSounds(): FakeSounds {
  const sounds: FakeSounds = {
    playedCues: [],
    play: (cue) => void sounds.playedCues.push(cue),
  };
  return sounds;
}
