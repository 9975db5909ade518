import { createApiClient, readData } from '.';

const baseUrl = 'https://api.example.test';

function getProfile(options, init) {
  return readData(createApiClient({ baseUrl, ...options }).GET('/me', init));
}

function rejectOnAbort(signal) {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

afterEach(() => jest.useRealTimers());

test('sends the session token as a bearer token', async () => {
  const fetch = async (request) => Response.json({ header: request.headers.get('Authorization') });

  expect(await getProfile({ fetch, getToken: async () => 'abc' })).toEqual({
    header: 'Bearer abc',
  });
});

test('rejects with the code, status and details of an error response', async () => {
  const body = { error: 'stock is 2', code: 'insufficient_stock', details: { stock: 2 } };
  const fetch = async () => Response.json(body, { status: 409 });

  await expect(getProfile({ fetch })).rejects.toMatchObject({
    code: 'insufficient_stock',
    status: 409,
    details: { stock: 2 },
  });
});

test('reports the error page of a proxy as unavailable', async () => {
  const fetch = async () => new Response('<h1>Bad Gateway</h1>', { status: 502 });

  await expect(getProfile({ fetch })).rejects.toMatchObject({ code: 'unavailable' });
});

test('reports a network failure as offline', async () => {
  const fetch = () => Promise.reject(new TypeError('Network request failed'));

  await expect(getProfile({ fetch })).rejects.toMatchObject({ code: 'offline' });
});

test.each([
  ['headers', (_, { signal }) => rejectOnAbort(signal)],
  ['body', async (_, { signal }) => ({ status: 200, text: () => rejectOnAbort(signal) })],
])('times out after 10 s without the %s', async (_, fetch) => {
  jest.useFakeTimers();
  const handleError = jest.fn();
  getProfile({ fetch }).catch(handleError);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('passes a cancellation through', async () => {
  const controller = new AbortController();
  const fetch = (_, { signal }) => {
    const response = rejectOnAbort(signal);
    controller.abort();
    return response;
  };

  await expect(getProfile({ fetch }, { signal: controller.signal })).rejects.toMatchObject({
    name: 'AbortError',
  });
});

test.each([
  ['abc', [['abc']]],
  [null, []],
])('on a 401 with token %s, reports %j as rejected', async (token, expectedCalls) => {
  const fetch = async () => Response.json({ error: '', code: 'unauthorized' }, { status: 401 });
  const onTokenRejected = jest.fn();

  await expect(
    getProfile({ fetch, getToken: async () => token, onTokenRejected }),
  ).rejects.toThrow();

  expect(onTokenRejected.mock.calls).toEqual(expectedCalls);
});
