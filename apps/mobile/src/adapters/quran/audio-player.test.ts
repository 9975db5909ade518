import { clearPreloadedSource, createAudioPlayer as createNativePlayer } from 'expo-audio';
import { failingErrorReporter } from '../../../test/scenario';
import { createAudioPlayer } from './audio-player';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  clearPreloadedSource: jest.fn(async () => undefined),
  preload: async () => undefined,
  setAudioModeAsync: async () => undefined,
}));

const TRACK = { source: { uri: '/002255.mp3' }, title: 'Title', artist: 'Artist', rate: 1 };

function startPlayback() {
  const calls: string[] = [];
  const nativePlayer = {
    playing: true,
    addListener: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    setPlaybackRate: jest.fn(),
    pause: () => calls.push('pause'),
    replace: () => calls.push('replace'),
    play: () => calls.push('play'),
  };
  (createNativePlayer as jest.Mock).mockReturnValue(nativePlayer);
  const player = createAudioPlayer(failingErrorReporter);
  const listener = jest.fn();
  const playback = player.play(TRACK, listener);
  calls.length = 0;
  const [[, emitStatus]] = nativePlayer.addListener.mock.calls;
  return { player, playback, nativePlayer, calls, listener, emitStatus };
}

test('shows both seek buttons on the lock screen', () => {
  const { nativePlayer } = startPlayback();

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Title', artist: 'Artist' },
    { showSeekBackward: true, showSeekForward: true },
  );
});

test('keeps the lock-screen session from one track to the next', () => {
  const { player, nativePlayer } = startPlayback();

  player.play(TRACK, jest.fn());

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
});

test('pauses a playing source before it replaces it', () => {
  const { player, calls } = startPlayback();

  player.play(TRACK, jest.fn());

  expect(calls).toEqual(['pause', 'replace', 'play']);
});

test('ignores a stop of a replaced track', () => {
  const { player, playback, calls } = startPlayback();
  player.play(TRACK, jest.fn());

  playback.stop();

  expect(calls.at(-1)).toBe('play');
});

test.each([
  [{ error: 'Source error' }, ['failed']],
  [{ isLoaded: true, didJustFinish: true }, ['finished']],
  [{ isLoaded: true, playing: true }, ['playing']],
  [{ isLoaded: true, playing: false }, ['paused']],
  [{ isLoaded: true, isBuffering: true }, []],
])('the status %j emits %j', (status, expectedEvents) => {
  const { listener, emitStatus } = startPlayback();

  emitStatus(status);

  expect(listener.mock.calls.flat()).toEqual(expectedEvents);
});

test('keeps the last two preloaded sources', () => {
  const { player } = startPlayback();

  for (const uri of ['/1', '/2', '/3']) player.preload({ uri });

  expect(jest.mocked(clearPreloadedSource).mock.calls).toEqual([[{ uri: '/1' }]]);
});
