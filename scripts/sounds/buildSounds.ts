import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';

import type { TimerCue } from '../../src/lib/timer/timerCue';

interface Note {
  frequencyHz: number;
  startS: number;
  durationS: number;
}

const OUTPUT_DIRECTORY = join(__dirname, '../../assets/sounds');
const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 0.9 * 2 ** 15;
const ATTACK_S = 0.006;

/** Phone speakers reproduce little below 500 Hz. */
const PITCH_HZ = { c5: 523.25, e5: 659.26, g5: 783.99, c6: 1046.5, e6: 1318.51 };

/** A struck bar: the higher partials are quieter and decay sooner. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decayExponent: 2 },
  { frequencyRatio: 2, gain: 0.3, decayExponent: 4 },
  { frequencyRatio: 4, gain: 0.15, decayExponent: 10 },
];

/** The cues differ in contour and rhythm, so they can be told apart with the eyes closed. */
const NOTES_BY_CUE: Record<TimerCue, Note[]> = {
  hold: [
    { frequencyHz: PITCH_HZ.g5, startS: 0, durationS: 0.6 },
    { frequencyHz: PITCH_HZ.c5, startS: 0.3, durationS: 1.2 },
  ],
  warning: [0, 0.2, 0.4].map((startS) => ({ frequencyHz: PITCH_HZ.e6, startS, durationS: 0.18 })),
  recovery: [
    { frequencyHz: PITCH_HZ.e5, startS: 0, durationS: 0.35 },
    { frequencyHz: PITCH_HZ.c6, startS: 0.14, durationS: 1 },
  ],
  done: [PITCH_HZ.c5, PITCH_HZ.e5, PITCH_HZ.g5, PITCH_HZ.c6, PITCH_HZ.e6].map((frequencyHz, noteIndex) => ({
    frequencyHz,
    startS: noteIndex * 0.14,
    durationS: 1.3,
  })),
};

function computeNoteAmplitude({ frequencyHz, startS, durationS }: Note, timeS: number): number {
  const elapsedS = timeS - startS;
  if (elapsedS < 0 || elapsedS >= durationS) return 0;
  const attackGain = Math.min(1, elapsedS / ATTACK_S);
  return PARTIALS.reduce((sum, { frequencyRatio, gain, decayExponent }) => {
    const envelope = attackGain * gain * (1 - elapsedS / durationS) ** decayExponent;
    return sum + envelope * Math.sin(2 * Math.PI * frequencyHz * frequencyRatio * elapsedS);
  }, 0);
}

function synthesizeSamples(notes: Note[]): Int16Array {
  const totalS = Math.max(...notes.map(({ startS, durationS }) => startS + durationS));
  const amplitudes = Array.from({ length: Math.ceil(totalS * SAMPLE_RATE_HZ) }, (_, sampleIndex) =>
    notes.reduce((sum, note) => sum + computeNoteAmplitude(note, sampleIndex / SAMPLE_RATE_HZ), 0),
  );
  const peak = amplitudes.reduce((maximum, amplitude) => Math.max(maximum, Math.abs(amplitude)), 0);
  return Int16Array.from(amplitudes, (amplitude) => Math.round((amplitude / peak) * PEAK_AMPLITUDE));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [cue, notes] of Object.entries(NOTES_BY_CUE)) {
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE_HZ, '16', synthesizeSamples(notes));
  // The file name must be a valid Android resource name.
  writeFileSync(join(OUTPUT_DIRECTORY, `cue_${cue}.wav`), wave.toBuffer());
}
