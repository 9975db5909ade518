import policyFixture from '../../../modules/wellbeing/android/src/test/resources/policy.json';
import {
  advanceTime,
  fireEvent,
  layOutList,
  pressControl,
  renderApp,
  screen,
} from '../../../test/render-app';
import { ALL_PERMISSIONS, PIN, seedPin, seedRules } from '../../../test/wellbeing';
import { MINUTE_MS } from '../../domain/time';
import {
  autoSilentSettingsValue,
  blockRulesTable,
  isFeedHiddenValue,
  screenTimeValue,
} from '../../store';

/** A list of 700 dp shows 12 rows. */
const THREE_SCREENS_ROW_COUNT = 36;

const PROTECTED_PHONE = {
  options: { wellbeingPermissions: ALL_PERMISSIONS },
  seed: (_, environment) => seedPin(environment),
};

async function submitFields(fields) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressControl('Continue');
}

async function enterWrongPins(count) {
  for (let attempt = 0; attempt < count; attempt += 1) await submitFields({ PIN: '0000' });
}

const getPolicy = (app) => app.getEvents('wellbeingPolicy').at(-1);

test('sends the Android module the policy of the shared fixture', async () => {
  const app = await renderApp('/', {
    seed(store) {
      store.updateValue(autoSilentSettingsValue, { autoSilent: true });
      seedRules(store, [
        { type: 'app', value: 'com.example.game' },
        { type: 'domain', value: 'example.com' },
        { type: 'domain', value: 'bücher.example' },
        { type: 'domain', value: 'disabled.example', enabled: false },
        { type: 'allowedDomain', value: 'health.example.com' },
        { type: 'adult' },
        { type: 'dailyLimit', value: 'com.example.video', dailyLimitMinutes: 30 },
      ]);
    },
  });

  await advanceTime(0);
  const policy = getPolicy(app);

  expect({ ...policy, silentPeriods: policy.silentPeriods.slice(0, 1) }).toEqual(policyFixture);
});

test('no wellbeing data is in a backup, so an import cannot bypass the PIN', () => {
  const definitions = [
    blockRulesTable,
    autoSilentSettingsValue,
    isFeedHiddenValue,
    screenTimeValue,
  ];

  expect(definitions.filter((definition) => definition.isBackedUp)).toEqual([]);
});

test('blocks the selected apps after one PIN entry', async () => {
  const app = await renderApp('/wellbeing/apps', PROTECTED_PHONE);
  await layOutList('item-list');

  await pressControl('Facebook', 'switch');
  await pressControl('Chrome', 'switch');
  await pressControl('Save');
  await submitFields({ PIN });

  expect(getPolicy(app).blockedPackages).toEqual(['com.android.chrome', 'com.facebook.katana']);
});

test('an app that the social media switch blocks says so', async () => {
  await renderApp('/wellbeing/apps', {
    seed: (store) => seedRules(store, [{ type: 'socialMedia' }]),
  });

  await layOutList('item-list');

  expect(
    screen.getByRole('switch', { name: 'Facebook, Already blocked as social media' }),
  ).toBeOnTheScreen();
});

test('sets a daily limit', async () => {
  const app = await renderApp('/wellbeing/limits', PROTECTED_PHONE);
  await layOutList('item-list');

  await pressControl(/^Facebook/);
  await pressControl('1 h', 'radio');
  await pressControl('Save');
  await submitFields({ PIN: '২৫৮০' });

  expect(getPolicy(app).dailyLimitMinutes).toEqual({ 'com.facebook.katana': 60 });
});

test.each([
  ['0000', 'Protection is on'],
  [PIN, 'Protection is off'],
])('after the PIN %s to turn the service off, it says "%s"', async (pin, expectedText) => {
  await renderApp('/wellbeing', PROTECTED_PHONE);

  await pressControl('Turn protection off');
  await submitFields({ PIN: pin });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a locked PIN says so before anything is typed', async () => {
  await renderApp('/wellbeing', PROTECTED_PHONE);
  await pressControl('Turn protection off');
  await enterWrongPins(5);
  await pressControl('Close');

  await pressControl('Change the PIN');

  expect(await screen.findByText(/Try again in 5 min/)).toBeOnTheScreen();
});

test('the PIN field returns when the lock ends', async () => {
  await renderApp('/wellbeing', PROTECTED_PHONE);
  await pressControl('Turn protection off');
  await enterWrongPins(5);
  await advanceTime(4 * MINUTE_MS);
  expect(screen.queryByLabelText('PIN')).not.toBeOnTheScreen();

  await advanceTime(MINUTE_MS);

  expect(screen.getByLabelText('PIN')).toBeOnTheScreen();
});

test('allowing a blocked website replaces its block', async () => {
  const app = await renderApp('/wellbeing/websites', {
    async seed(store, environment) {
      await seedPin(environment);
      seedRules(store, [{ type: 'domain', value: 'example.com' }]);
    },
  });
  await layOutList('website-list');

  await pressControl('Always allowed', 'radio');
  fireEvent.changeText(screen.getByLabelText('Website or link'), 'example.com');
  await pressControl('Allow this website');
  await submitFields({ PIN });

  expect(getPolicy(app)).toMatchObject({ blockedDomains: [], allowedDomains: ['example.com'] });
});

test.each([
  ['1,000 websites', '/wellbeing/websites', 'website-list'],
  ['500 apps', '/wellbeing/apps', 'item-list'],
])('a list of %s mounts at most three screens of rows', async (_, path, testId) => {
  const rules = Array.from({ length: 1000 }, (_, index) => ({
    type: 'domain',
    value: `site-${index}.example`,
  }));
  await renderApp(path, {
    options: { extraAppCount: 500 },
    seed: (store) => seedRules(store, rules),
  });

  await layOutList(testId);

  expect(screen.getAllByRole('switch').length).toBeLessThanOrEqual(THREE_SCREENS_ROW_COUNT);
});

test('"Show all apps" lists the apps beyond the three most used', async () => {
  await renderApp('/wellbeing', PROTECTED_PHONE);

  await pressControl('Show all apps');
  await layOutList('item-list');

  expect(screen.getByText('Chrome')).toBeOnTheScreen();
});

test('the recovery code replaces a forgotten PIN', async () => {
  let recoveryCode;
  const app = await renderApp('/wellbeing', {
    seed: async (_, environment) => (recoveryCode = await seedPin(environment)),
  });

  await pressControl('Change the PIN');
  await pressControl('Forgot the PIN?');
  await submitFields({ 'Recovery code': recoveryCode });
  await submitFields({ 'New PIN': '1357', 'Repeat it': '1357' });
  await pressControl('I have written it down');
  await pressControl('Adult content filter', 'switch');
  await submitFields({ PIN: '1357' });

  expect(getPolicy(app).blocksAdultContent).toBe(true);
});

test('a permission is requested only after its disclosure is accepted', async () => {
  const app = await renderApp('/wellbeing');
  await pressControl('Turn protection on');
  expect(app.environment.getOption('wellbeingPermissions', [])).toEqual([]);

  await pressControl('I agree, open Settings');

  expect(app.environment.getOption('wellbeingPermissions', [])).toEqual(['accessibility']);
});

test('the auto-silent switch is disabled without Do Not Disturb access', async () => {
  await renderApp('/wellbeing/auto-silent');

  expect(
    await screen.findByRole('button', { name: 'Allow Do Not Disturb access' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeDisabled();
});

test('on iOS every wellbeing route says that it is not available', async () => {
  await renderApp('/wellbeing/websites', { options: { platform: 'ios' } });

  expect(screen.getByRole('heading', { name: 'Not available on iPhone' })).toBeOnTheScreen();
});

test.each([
  [false, '/feed'],
  [true, '/'],
])(
  'with the Community tab hidden: %s, a link to it opens %s',
  async (isHidden, expectedPathname) => {
    const app = await renderApp('/feed', {
      seed: (store) => store.setValue(isFeedHiddenValue, isHidden),
    });

    expect(app.getPathname()).toBe(expectedPathname);
  },
);
