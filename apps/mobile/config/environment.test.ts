import { readBuildSettings } from './environment';

test.each([undefined, '', 'http://api.example.test', 'https://'])(
  'a release refuses the API address %p',
  (apiUrl) => {
    expect(() =>
      readBuildSettings({ APP_VARIANT: 'release', EXPO_PUBLIC_API_URL: apiUrl }),
    ).toThrow('EXPO_PUBLIC_API_URL must be an https address');
  },
);

test('monitoring is off without an app id', () => {
  expect(readBuildSettings({}).embrace).toBeNull();
});

test('a partial Embrace configuration is refused', () => {
  expect(() => readBuildSettings({ EMBRACE_IOS_APP_ID: 'abcde' })).toThrow('EMBRACE_API_TOKEN');
});
