import { ENTITLEMENT, FREE_RECITER, PREMIUM_RECITER } from '../../../test/quran-fixtures';
import {
  ACCESS_TOKEN,
  createRecitationContext,
  flushPromises,
} from '../../../test/recitation-context';
import { CONTINUOUS_PLAN } from '../../domain/recitation';
import { addMinutes } from '../../domain/time';
import { recitationSettingsValue, recitersValue } from '../../store';
import { createRecitationPlayer } from './recitation-player';

const AYAT_AL_KURSI = { surah: 2, ayah: 255 };
const rejectRequest = () => Promise.reject(new Error('network request failed'));

async function createPlayer(options?) {
  const { services, store, billingServer } = await createRecitationContext(options);
  const player = createRecitationPlayer({ services, store });
  const { audioPlayer } = services;

  async function emitEvent(event) {
    audioPlayer.emitEvent(event);
    await flushPromises();
  }

  return {
    services,
    store,
    billingServer,
    player,
    audioPlayer,
    emitEvent,
    async startPlayback(reference, plan?) {
      player.play(reference, plan);
      await flushPromises();
      await emitEvent('playing');
    },
    async finishTracks(trackCount) {
      for (let index = 0; index < trackCount; index++) await emitEvent('finished');
    },
    listPlayedFiles: () => audioPlayer.tracks.map(({ source }) => source.uri.slice(-10, -4)),
  };
}

test.each([
  ['recites the basmala before the next surah', 113, 5, ['113005', '001001', '114001']],
  ['recites no basmala before At-Tawbah', 8, 75, ['008075', '009001', '009002']],
  ['recites the basmala of Al-Fatihah once', 1, 1, ['001001', '001002', '001003']],
  ['ends with the last ayah of the Quran', 114, 6, ['114006']],
])('%s', async (_, surah, ayah, expectedFiles) => {
  const { startPlayback, finishTracks, listPlayedFiles } = await createPlayer();

  await startPlayback({ surah, ayah });
  await finishTracks(2);

  expect(listPlayedFiles()).toEqual(expectedFiles);
});

test('skips the basmala of a reciter who lacks Al-Fatihah', async () => {
  const reciters = [{ ...FREE_RECITER, surahs: [114] }];
  const { startPlayback, listPlayedFiles } = await createPlayer({ reciters });

  await startPlayback({ surah: 114, ayah: 1 });

  expect(listPlayedFiles()).toEqual(['114001']);
});

test('repeats each ayah inside each repeat of the range, and then closes', async () => {
  const { player, startPlayback, finishTracks, listPlayedFiles } = await createPlayer();
  const range = { surah: 112, firstAyah: 2, lastAyah: 3 };

  await startPlayback({ surah: 112, ayah: 2 }, { range, ayahPlayCount: 2, rangePlayCount: 2 });
  await finishTracks(8);

  expect(
    listPlayedFiles()
      .map((file) => file.at(-1))
      .join(''),
  ).toBe('22332233');
  expect(player.getState()).toBeNull();
});

test('skips the remaining repeats on next', async () => {
  const { player, startPlayback, listPlayedFiles } = await createPlayer();
  await startPlayback(AYAT_AL_KURSI, { ...CONTINUOUS_PLAN, ayahPlayCount: 3 });

  player.playNext();
  await flushPromises();

  expect(listPlayedFiles()).toEqual(['002255', '002256']);
});

test('returns from ayah 1 to the end of the previous surah', async () => {
  const { player, startPlayback } = await createPlayer();
  await startPlayback({ surah: 2, ayah: 1 });

  player.playPrevious();

  expect(player.getState().position).toMatchObject({ surah: 1, ayah: 7 });
});

test('loads only the last of several quick skips', async () => {
  const { player, startPlayback, listPlayedFiles } = await createPlayer();
  await startPlayback(AYAT_AL_KURSI);

  player.playNext();
  player.playNext();
  await flushPromises();

  expect(listPlayedFiles()).toEqual(['002255', '002257']);
});

test('starts no audio if the user pauses while it loads', async () => {
  const { player, audioPlayer } = await createPlayer();

  player.play(AYAT_AL_KURSI);
  player.pause();
  await flushPromises();

  expect(audioPlayer.tracks).toEqual([]);
});

test('resumes the paused track without reloading it', async () => {
  const { player, audioPlayer, startPlayback } = await createPlayer();
  await startPlayback(AYAT_AL_KURSI);

  player.pause();
  player.resume();

  expect(audioPlayer.calls).toEqual(['pause', 'resume']);
});

test('preloads the next ayah', async () => {
  const { audioPlayer, startPlayback } = await createPlayer();

  await startPlayback(AYAT_AL_KURSI);

  expect(audioPlayer.preloadedUris).toEqual(['/audio/free/002256.mp3']);
});

test('keeps the selected speed for the following ayahs', async () => {
  const { player, audioPlayer, startPlayback, finishTracks } = await createPlayer();
  await startPlayback(AYAT_AL_KURSI);

  player.setRate(1.5);
  await finishTracks(1);

  expect(audioPlayer.calls).toEqual(['setRate 1.5']);
  expect(audioPlayer.tracks.map(({ rate }) => rate)).toEqual([1, 1.5]);
});

test.each(['paused', 'replaced'])('is paused after the event "%s"', async (event) => {
  const { player, startPlayback, emitEvent } = await createPlayer();
  await startPlayback(AYAT_AL_KURSI);

  await emitEvent(event);

  expect(player.getState()).toMatchObject({ status: 'paused', position: AYAT_AL_KURSI });
});

test('pauses at the first ayah boundary after the sleep timer', async () => {
  const { services, player, startPlayback, finishTracks, listPlayedFiles } = await createPlayer();
  await startPlayback(AYAT_AL_KURSI);
  player.setSleepTimer(10);
  await finishTracks(1);

  services.clock.now = addMinutes(services.clock.now, 10);
  await finishTracks(1);

  expect(listPlayedFiles()).toEqual(['002255', '002256']);
  expect(player.getState()).toMatchObject({ status: 'paused', position: { ayah: 257 } });
});

test('retries the same ayah after a failure', async () => {
  const { player, startPlayback, emitEvent, listPlayedFiles } = await createPlayer();
  await startPlayback(AYAT_AL_KURSI);
  await emitEvent('failed');

  player.resume();
  await flushPromises();

  expect(listPlayedFiles()).toEqual(['002255', '002255']);
});

test.each([
  ['offline', rejectRequest],
  ['noReciter', async () => []],
  ['premiumRequired', async () => [PREMIUM_RECITER]],
  ['notRecorded', async () => [{ ...FREE_RECITER, surahs: [114] }]],
])('reports the failure "%s"', async (expectedFailure, listReciters) => {
  const { services, player, startPlayback } = await createPlayer();
  services.quranCatalog.listReciters = listReciters;

  await startPlayback(AYAT_AL_KURSI);

  expect(player.getState()).toMatchObject({ status: 'failed', failure: expectedFailure });
});

test.each([
  ['offline', rejectRequest],
  ['premiumRequired', async () => [{ ...FREE_RECITER, isPremium: true }]],
  ['unavailable', async () => [FREE_RECITER]],
])('diagnoses a load error as "%s"', async (expectedFailure, listReciters) => {
  const { services, player, startPlayback, emitEvent } = await createPlayer();
  await startPlayback(AYAT_AL_KURSI);
  services.quranCatalog.listReciters = listReciters;

  await emitEvent('failed');

  expect(player.getState()).toMatchObject({ status: 'failed', failure: expectedFailure });
});

test.each([
  [false, 'premiumRequired'],
  [true, 'unavailable'],
])(
  'with premium %s on the server, diagnoses a load error of a premium reciter as "%s"',
  async (premium, expectedFailure) => {
    const { store, billingServer, player, startPlayback, emitEvent } = await createPlayer({
      isPremium: true,
    });
    store.updateValue(recitationSettingsValue, { reciterId: 'premium' });
    await startPlayback(AYAT_AL_KURSI);
    billingServer.entitlementByToken.set(ACCESS_TOKEN, { ...ENTITLEMENT, premium });

    await emitEvent('failed');

    expect(player.getState().failure).toBe(expectedFailure);
  },
);

test('discards a diagnosis that ends after the user has started another ayah', async () => {
  const { player, audioPlayer, startPlayback } = await createPlayer();
  await startPlayback(AYAT_AL_KURSI);

  audioPlayer.emitEvent('failed');
  await startPlayback({ surah: 112, ayah: 2 });

  expect(player.getState()).toMatchObject({ status: 'playing', failure: null });
});

test.each([
  [
    true,
    'premium',
    { uri: '/audio/premium/002255.mp3', headers: { 'X-Entitlement-Token': ACCESS_TOKEN } },
  ],
  [true, 'free', { uri: '/audio/free/002255.mp3' }],
  [false, 'premium', { uri: '/audio/free/002255.mp3' }],
])(
  'with isPremium %s and the reciter %s, requests %j',
  async (isPremium, reciterId, expectedSource) => {
    const { store, audioPlayer, startPlayback } = await createPlayer({ isPremium });
    store.updateValue(recitationSettingsValue, { reciterId });

    await startPlayback(AYAT_AL_KURSI);

    expect(audioPlayer.tracks[0].source).toEqual(expectedSource);
  },
);

test.each([
  ['2027-12-31T00:00:00Z', 'file:///2/255'],
  ['2028-01-01T00:00:00Z', '/audio/free/002255.mp3'],
])('offline on %s, with premium until 2028, plays %s', async (now, expectedUri) => {
  const { services, store, audioPlayer, startPlayback } = await createPlayer({ isPremium: true });
  store.setValue(recitersValue, [FREE_RECITER]);
  services.quranCatalog.listReciters = rejectRequest;
  services.recordingStore.recordings.push({ reciterId: 'free', ...AYAT_AL_KURSI });
  services.clock.now = new Date(now);

  await startPlayback(AYAT_AL_KURSI);

  expect(audioPlayer.tracks[0].source.uri).toBe(expectedUri);
});
