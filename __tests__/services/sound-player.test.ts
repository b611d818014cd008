import { createSoundPlayer } from '@/services/sound-player';
import { audioState, resetAudio } from './mocks/expo-audio';

jest.mock('expo-audio', () => jest.requireActual('./mocks/expo-audio'));
jest.useFakeTimers();

beforeEach(resetAudio);

function loadSoundPlayer() {
  const soundPlayer = createSoundPlayer();
  soundPlayer.load();
  const [beep, chime] = audioState.players;
  return { soundPlayer, beep, chime };
}

test('loading twice creates one player for each sound', () => {
  loadSoundPlayer().soundPlayer.load();
  expect(audioState.players).toHaveLength(2);
});

test('a finished sound plays again from its start', async () => {
  const { soundPlayer, beep } = loadSoundPlayer();
  soundPlayer.play('beep');
  await jest.runAllTimersAsync();
  soundPlayer.play('beep');
  await jest.runAllTimersAsync();
  expect(beep.completionCount).toBe(2);
});

test('sounds leave the audio session active for speech', () => {
  const { beep, chime } = loadSoundPlayer();
  expect(beep.options.keepAudioSessionActive).toBe(true);
  expect(chime.options.keepAudioSessionActive).toBe(true);
});

test('a sound started just before release plays to its end', async () => {
  const { soundPlayer, chime } = loadSoundPlayer();
  soundPlayer.play('chime');
  soundPlayer.release();
  await jest.runAllTimersAsync();
  expect(chime.completionCount).toBe(1);
});

test('release frees both players', async () => {
  const { soundPlayer, beep, chime } = loadSoundPlayer();
  soundPlayer.release();
  await jest.runAllTimersAsync();
  expect([beep.isReleased, chime.isReleased]).toEqual([true, true]);
});

test('release does not free the sounds of the next session', async () => {
  const { soundPlayer } = loadSoundPlayer();
  soundPlayer.release();
  soundPlayer.load();
  await jest.runAllTimersAsync();
  expect(audioState.players.map((player) => player.isReleased)).toEqual([true, true, false, false]);
});

test('a playback failure is logged instead of thrown', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  audioState.isPlaybackRefused = true;
  loadSoundPlayer().soundPlayer.play('beep');
  await jest.runAllTimersAsync();
  expect(warn).toHaveBeenCalledWith('Audio call failed:', new Error('Session activation failed'));
});
