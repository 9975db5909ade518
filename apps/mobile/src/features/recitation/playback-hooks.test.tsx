import { act, renderHook } from '@testing-library/react-native';
import { createRecitationContext } from '../../../test/recitation-context';
import { createLocalization, LocalizationContext } from '../../i18n';
import { ServicesContext } from '../../services';
import { StoreContext } from '../../store';
import { useAudioUrlPlayback } from './use-audio-url-playback';
import { useAyahRangePlayback } from './use-ayah-range-playback';

async function startPlayback(usePlayback) {
  const { services, store } = await createRecitationContext();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <LocalizationContext value={createLocalization('en', false)}>
          {children}
        </LocalizationContext>
      </StoreContext>
    </ServicesContext>
  );
  const { result, unmount } = renderHook(usePlayback, { wrapper });
  const { audioPlayer } = services;
  await act(async () => result.current.play());
  await act(async () => audioPlayer.emitEvent('playing'));
  return { result, unmount, audioPlayer };
}

describe.each([
  ['useAyahRangePlayback', () => useAyahRangePlayback({ surah: 2, firstAyah: 255, lastAyah: 255 })],
  [
    'useAudioUrlPlayback',
    () => useAudioUrlPlayback({ url: 'https://example.test/a.mp3', title: 'Clip' }),
  ],
])('%s', (_, usePlayback) => {
  test.each([
    ['playing', 'playing'],
    ['finished', 'idle'],
    ['replaced', 'idle'],
    ['failed', 'unavailable'],
  ])('after the event "%s" has the status "%s"', async (event, expectedStatus) => {
    const { result, audioPlayer } = await startPlayback(usePlayback);

    await act(async () => audioPlayer.emitEvent(event));

    expect(result.current.status).toBe(expectedStatus);
  });

  test('stops on unmount', async () => {
    const { unmount, audioPlayer } = await startPlayback(usePlayback);

    unmount();

    expect(audioPlayer.calls).toEqual(['stop']);
  });
});
