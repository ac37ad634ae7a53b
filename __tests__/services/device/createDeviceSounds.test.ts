import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createDeviceSounds } from '../../../src/services/device/createDeviceSounds';
import { flushPromises } from './nativeFixtures';

const mockPlayer = { seekTo: jest.fn(), play: jest.fn() };

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('plays in silent mode without stopping other audio', async () => {
  createDeviceSounds().play('hold');
  await flushPromises();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, interruptionMode: 'duckOthers' }),
  );
});

it('rewinds and reuses the player of a repeated cue', async () => {
  const sounds = createDeviceSounds();
  sounds.play('hold');
  sounds.play('hold');
  await flushPromises();
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(mockPlayer.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(mockPlayer.play).toHaveBeenCalledTimes(2);
});

it('plays the next cue after an audio session failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session is busy'));
  const sounds = createDeviceSounds();
  sounds.play('hold');
  sounds.play('hold');
  await flushPromises();
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});
