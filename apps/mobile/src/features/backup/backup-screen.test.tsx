import { pressControl, renderApp, screen } from '../../../test/render-app';
import { seedZakatRecord, ZAKAT_RECORD } from '../../../test/tool-records';
import { zakatRecordsTable } from '../../store';

test('restores a shared file on another phone', async () => {
  const sourceApp = await renderApp('/backup', { seed: seedZakatRecord });
  await pressControl(/^Save a backup/);
  const [{ json }] = sourceApp.getEvents('shareFile');
  screen.unmount();
  const targetApp = await renderApp('/backup', { options: { pickedFileText: json } });

  await pressControl(/^Restore a backup/);
  await pressControl('Restore');

  expect((await targetApp.reopenStore()).getRow(zakatRecordsTable, 'saved')).toEqual(ZAKAT_RECORD);
});

test('exports nothing from the secure storage', async () => {
  const app = await renderApp('/backup');
  await app.services.secureStorage.setItem('sessionToken', 'secret-token');

  await pressControl(/^Save a backup/);

  expect(app.getEvents('shareFile')[0].json).not.toContain('secret-token');
});

test('explains why it refuses a damaged file', async () => {
  await renderApp('/backup', { options: { pickedFileText: '{"kind":' } });

  await pressControl(/^Restore a backup/);

  expect(screen.getByText(/^This file is damaged/)).toBeOnTheScreen();
});
