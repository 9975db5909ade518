import { ApiError, createApiClient } from '@islamic-all-one/api-client';
import { openEnvironmentStore } from '../../../test/scenario';
import { TEST_SESSION } from '../../../test/session';
import { postDraftValue, profileValue } from '../../store';
import {
  addDraftImages,
  addDraftVideo,
  getDraft,
  removeDraftFile,
  updateDraft,
} from './post-draft';
import { publishDraft } from './publish-draft';
import { uploadMedia } from './upload-media';

const MEGABYTE = 1024 * 1024;

const createOptions = (signal = new AbortController().signal) => ({
  signal,
  onProgress: jest.fn(),
});
const createPickedMedia = (uri, byteSize = MEGABYTE, durationMs = null) => ({
  uri,
  byteSize,
  durationMs,
});
const createFile = (fileName, mediaId = null) => ({ fileName, byteSize: 100, mediaId });
const createPostResponse = (text, mediaIds = []) =>
  Response.json({ id: 'post', text, media: mediaIds.map((id) => ({ id })) });
const listFileNames = (context) => getDraft(context).files.map((file) => file.fileName);

/** The server answers with `responses` in order, and `requests` records what it received. */
async function createContext(responses = []) {
  const requests = [];
  const api = createApiClient({
    baseUrl: 'http://api.test',
    async fetch(request) {
      requests.push({ method: request.method, body: JSON.parse((await request.text()) || 'null') });
      return responses.shift();
    },
  });
  const mediaStore = {
    importImage: async (uri) => ({ fileName: uri, byteSize: 100 }),
    importVideo: jest.fn(async () => ({
      video: createFile('video'),
      poster: createFile('poster'),
    })),
    uploadFile: jest.fn(async (fileName) => `${fileName}-id`),
    deleteFilesExcept: jest.fn(async () => undefined),
  };
  const services = {
    api,
    mediaStore,
    device: { createId: () => crypto.randomUUID() },
    errorReporter: {},
  };
  const store = await openEnvironmentStore();
  store.setValue(profileValue, TEST_SESSION.user);
  return { services, store, mediaStore, requests };
}

describe('adding media', () => {
  test('keeps the images within 10 MB and reports the one above', async () => {
    const context = await createContext();
    const images = [
      createPickedMedia('large', 10 * MEGABYTE + 1),
      createPickedMedia('limit', 10 * MEGABYTE),
    ];

    await expect(addDraftImages(context, images, createOptions())).rejects.toMatchObject({
      rejection: 'imageTooLarge',
    });

    expect(listFileNames(context)).toEqual(['limit']);
  });

  test('keeps at most four images', async () => {
    const context = await createContext();
    updateDraft(context, { files: ['a', 'b', 'c'].map((name) => createFile(name)) });

    await addDraftImages(
      context,
      [createPickedMedia('d'), createPickedMedia('e')],
      createOptions(),
    );

    expect(listFileNames(context)).toEqual(['a', 'b', 'c', 'd']);
  });

  test('refuses a long, large video before compressing it', async () => {
    const context = await createContext();

    await expect(
      addDraftVideo(context, createPickedMedia('v', 51 * MEGABYTE, 61_000), createOptions()),
    ).rejects.toMatchObject({ rejection: 'videoTooLarge' });

    expect(context.mediaStore.importVideo).not.toHaveBeenCalled();
  });

  test('refuses a short video that exceeds 50 MB after compression', async () => {
    const context = await createContext();
    context.mediaStore.importVideo.mockResolvedValue({ video: { byteSize: 51 * MEGABYTE } });

    await expect(
      addDraftVideo(context, createPickedMedia('v', 400 * MEGABYTE, 60_000), createOptions()),
    ).rejects.toMatchObject({ rejection: 'compressedVideoTooLarge' });
  });

  test('removing a poster deletes its video too', async () => {
    const context = await createContext();
    await addDraftVideo(context, createPickedMedia('v'), createOptions());

    await removeDraftFile(context, 'poster');

    expect(context.mediaStore.deleteFilesExcept).toHaveBeenLastCalledWith([]);
  });
});

describe('publishDraft', () => {
  test('discards the draft once the post exists', async () => {
    const context = await createContext([createPostResponse('text')]);
    updateDraft(context, { text: ' text ' });

    await publishDraft(context, createOptions());

    expect(context.store.getValue(postDraftValue)).toBeNull();
  });

  test('a retry uploads only the file that failed', async () => {
    const context = await createContext([createPostResponse('', ['a-id', 'b-id'])]);
    updateDraft(context, { files: [createFile('a'), createFile('b')] });
    context.mediaStore.uploadFile
      .mockResolvedValueOnce('a-id')
      .mockRejectedValueOnce(new ApiError('failed', { code: 'offline' }));
    await expect(publishDraft(context, createOptions())).rejects.toMatchObject({ code: 'offline' });

    await publishDraft(context, createOptions());

    expect(context.mediaStore.uploadFile.mock.calls.map(([name]) => name)).toEqual(['a', 'b', 'b']);
  });

  test('reports progress as the share of all bytes', async () => {
    const context = await createContext([createPostResponse('', ['id', 'id'])]);
    updateDraft(context, { files: [createFile('a'), createFile('b')] });
    context.mediaStore.uploadFile.mockImplementation(async (_, { onProgress }) => {
      onProgress(0.5);
      return 'id';
    });
    const options = createOptions();

    await publishDraft(context, options);

    expect(options.onProgress.mock.calls).toEqual([[0.25], [0.75]]);
  });

  test('uploads a file again after the server has swept it', async () => {
    const refusal = Response.json({ error: 'swept', code: 'media_unavailable' }, { status: 400 });
    const context = await createContext([refusal, createPostResponse('', ['a-id'])]);
    updateDraft(context, { files: [createFile('a', 'swept-id')] });

    await publishDraft(context, createOptions());

    expect(context.requests.map(({ body }) => body.imageIds)).toEqual([['swept-id'], ['a-id']]);
  });

  test('edits the post of an earlier attempt whose text differs', async () => {
    const context = await createContext([createPostResponse('old'), createPostResponse('new')]);
    updateDraft(context, { text: 'new' });

    await publishDraft(context, createOptions());

    expect(context.requests.at(-1)).toEqual({ method: 'PATCH', body: { text: 'new' } });
  });

  test('replaces the post of an earlier attempt whose media differs', async () => {
    const context = await createContext([
      createPostResponse('text'),
      new Response(null, { status: 204 }),
      createPostResponse('text', ['a-id']),
    ]);
    updateDraft(context, { text: 'text', files: [createFile('a')] });

    await publishDraft(context, createOptions());

    expect(context.requests.map(({ method }) => method)).toEqual(['POST', 'DELETE', 'POST']);
  });
});

describe('uploadMedia', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Reports progress after 20 s, then stalls until it is aborted. */
  const stallingStore = {
    uploadFile: (_, { signal, onProgress }) =>
      new Promise((_resolve, reject) => {
        setTimeout(() => onProgress(0.5), 20_000);
        signal.addEventListener('abort', () => reject(new Error('aborted')));
      }),
  };

  test('times out 30 s after the last progress', async () => {
    const onError = jest.fn();
    uploadMedia(stallingStore, 'a').catch(onError);

    await jest.advanceTimersByTimeAsync(49_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  test('stops when the caller cancels', async () => {
    const controller = new AbortController();
    const upload = uploadMedia(stallingStore, 'a', createOptions(controller.signal));

    controller.abort();

    await expect(upload).rejects.toThrow('aborted');
  });
});
