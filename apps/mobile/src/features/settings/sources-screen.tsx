import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { Banner, Icon, ListCard, ListRow, Screen, useRunAction } from '../../ui';

const SOURCES = [
  {
    subject: 'prayerTimes',
    credit: 'Adhan, Batoul Apps · MIT',
    url: 'https://github.com/batoulapps/adhan-js',
  },
  {
    subject: 'quranText',
    credit: 'Tanzil Project, Uthmani 1.1 · CC BY 3.0 · tanzil.net',
    url: 'https://tanzil.net',
  },
  {
    subject: 'quranDivisions',
    credit: 'quran-meta · MIT',
    url: 'https://github.com/quran-center/quran-meta',
  },
  { subject: 'quranTranslations', credit: 'QuranEnc.com', url: 'https://quranenc.com' },
  { subject: 'hadithTranslations', credit: 'HadeethEnc.com', url: 'https://hadeethenc.com' },
  {
    subject: 'azan',
    credit: 'Adam-synagda, Wikimedia Commons · CC0',
    url: 'https://commons.wikimedia.org/wiki/File:Beautiful_adhan.ogg',
  },
  { subject: 'cities', credit: 'GeoNames · CC BY 4.0', url: 'https://www.geonames.org' },
  {
    subject: 'mosques',
    credit: '© OpenStreetMap contributors · ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { subject: 'map', credit: '© TomTom', url: 'https://www.tomtom.com' },
  {
    subject: 'declination',
    credit: 'World Magnetic Model 2025, NOAA · BGS',
    url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
  },
  {
    subject: 'adultDomains',
    credit: 'Sinfonietta hostfiles · MIT',
    url: 'https://github.com/Sinfonietta/hostfiles',
  },
  {
    subject: 'fonts',
    credit: 'Scheherazade New, Noto Sans, Inter · OFL',
    url: 'https://openfontlicense.org',
  },
  { subject: 'icons', credit: 'Phosphor Icons · MIT', url: 'https://phosphoricons.com' },
] as const;

export function SourcesScreen(): ReactNode {
  const { t } = useLocalization();
  const { device } = useServices();
  const runAction = useRunAction();
  return (
    <Screen title={t('settings.sources.title')}>
      <Banner message={t('settings.sources.modelWritten')} />
      <ListCard>
        {SOURCES.map(({ subject, credit, url }) => (
          <ListRow
            key={subject}
            role="link"
            title={t(`settings.sources.${subject}`)}
            subtitle={credit}
            trailing={<Icon icon={ArrowSquareOutIcon} size={18} color="textMuted" isDirectional />}
            onPress={() => runAction(() => device.openUrl(url))}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
