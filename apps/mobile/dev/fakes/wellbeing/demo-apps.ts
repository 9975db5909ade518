import type { InstalledApp } from '../../../src/services/wellbeing';

type DemoApp = InstalledApp & { typicalMinutes: number };

function createApp(
  packageName: string,
  name: string,
  color: string,
  typicalMinutes: number,
): DemoApp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40"><rect width="40" height="40" rx="12" fill="${color}"/><text x="20" y="27" font-family="sans-serif" font-size="20" text-anchor="middle" fill="#fff">${name.charAt(0)}</text></svg>`;
  return { packageName, name, typicalMinutes, iconUri: `data:image/svg+xml;base64,${btoa(svg)}` };
}

const DEMO_APPS = [
  createApp('com.google.android.youtube', 'YouTube', '#C4302B', 52),
  createApp('com.facebook.katana', 'Facebook', '#3B5998', 38),
  createApp('com.whatsapp', 'WhatsApp', '#1B8755', 26),
  createApp('com.android.chrome', 'Chrome', '#4476C4', 17),
  createApp('com.zhiliaoapp.musically', 'TikTok', '#33363B', 12),
  createApp('com.instagram.android', 'Instagram', '#B2348C', 7),
  createApp('com.example.game', 'Demo game with a very long name that wraps', '#C26A1B', 4),
  createApp('com.example.notes', 'Demo notes', '#8A5F0F', 0),
];

/** Returns the named apps, followed by `extraAppCount` numbered ones that are used a minute a day. */
export function listDemoApps(extraAppCount: number): DemoApp[] {
  const extraApps = Array.from({ length: extraAppCount }, (_, index) =>
    createApp(`com.example.app${index}`, `Sample app ${index + 1}`, '#5C6A65', 1),
  );
  return [...DEMO_APPS, ...extraApps];
}
