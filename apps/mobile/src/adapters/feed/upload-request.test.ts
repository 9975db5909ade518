import { sendUploadRequest } from './upload-request';

function createServices() {
  const sessionTokenStore = { getToken: async () => 'token', reportRejectedToken: jest.fn() };
  return { apiUrl: 'http://api.test', sessionTokenStore };
}

test('sends the session token and resolves to the media id', async () => {
  const sendFile = jest.fn(async () => ({ status: 201, body: '{"id":"media-id"}' }));

  await expect(sendUploadRequest(createServices(), sendFile)).resolves.toBe('media-id');

  expect(sendFile).toHaveBeenCalledWith(
    'http://api.test/media',
    expect.objectContaining({ Authorization: 'Bearer token' }),
  );
});

test.each([
  [
    'media_too_large',
    async () => ({ status: 413, body: '{"error":"e","code":"media_too_large"}' }),
  ],
  ['unavailable', async () => ({ status: 502, body: '<html>Bad gateway</html>' })],
  ['offline', () => Promise.reject(new Error('connection reset'))],
])('rejects with the code %s', async (code, sendFile) => {
  await expect(sendUploadRequest(createServices(), sendFile)).rejects.toMatchObject({ code });
});

test('reports a rejected token', async () => {
  const services = createServices();

  await expect(
    sendUploadRequest(services, async () => ({ status: 401, body: '' })),
  ).rejects.toThrow();

  expect(services.sessionTokenStore.reportRejectedToken).toHaveBeenCalledWith('token');
});
