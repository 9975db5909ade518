import { readData, type Schemas } from '@islamic-all-one/api-client';
import { Badge, Group, Text } from '@mantine/core';
import { MicrophoneIcon, TranslateIcon } from '@phosphor-icons/react';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { type Column, DataTable } from '../../ui/data-table';
import { formatNumber } from '../../ui/format';
import { Page } from '../../ui/page';
import { QueryView } from '../../ui/query-view';
import { Section } from '../../ui/section';
import { StateView } from '../../ui/state-view';

const SURAH_COUNT = 114;
const languageNames = new Intl.DisplayNames('en', { type: 'language' });

const RECITER_COLUMNS: Column<Schemas['QuranReciter']>[] = [
  {
    header: 'Reciter',
    render: ({ name }) => (
      <Text inherit fw={600}>
        {name}
      </Text>
    ),
  },
  { header: 'Arabic name', render: ({ arabicName }) => <bdi lang="ar">{arabicName || '–'}</bdi> },
  {
    header: 'Available to',
    render: ({ isPremium }) =>
      isPremium ? <Badge color="accent">Premium</Badge> : <Badge>Everyone</Badge>,
  },
  {
    header: 'Complete surahs',
    narrowDisplay: 'labelled',
    isRightAligned: true,
    render: ({ surahs }) => `${surahs.length} of ${SURAH_COUNT}`,
  },
];

const TRANSLATION_COLUMNS: Column<Schemas['QuranTranslationSummary']>[] = [
  {
    header: 'Translation',
    render: ({ title }) => (
      <Text inherit fw={600}>
        {title}
      </Text>
    ),
  },
  { header: 'Language', render: ({ language }) => languageNames.of(language) },
  { header: 'Credit', render: ({ credit }) => credit },
  {
    header: 'Version',
    narrowDisplay: 'labelled',
    isRightAligned: true,
    render: ({ version }) => version,
  },
];

function renderMosqueCount(count: number, label: string): ReactNode {
  return (
    <div>
      <Text fz={28} fw={600} lh={1.2}>
        {formatNumber(count)}
      </Text>
      <Text size="sm" c="dimmed">
        {label}
      </Text>
    </div>
  );
}

export function InstalledDataPage(): ReactNode {
  const reciters = useQuery({
    queryKey: ['reciters'],
    queryFn: () => readData(api.GET('/reciters', { cache: 'no-cache' })),
  });
  const translations = useQuery({
    queryKey: ['translations'],
    queryFn: () => readData(api.GET('/translations', { cache: 'no-cache' })),
  });
  const mosques = useQuery({
    queryKey: ['mosque-summary'],
    queryFn: () => readData(api.GET('/admin/mosques/summary')),
  });

  return (
    <Page
      title="Installed data"
      description="What the app can download from this server. Whoever runs the server installs more."
    >
      <Section title="Quran reciters" isFlush>
        <QueryView query={reciters}>
          {(rows) =>
            rows.length === 0 ? (
              <StateView
                icon={MicrophoneIcon}
                title="No reciter is installed"
                message="The app has no Quran audio until one is added with the import-recitation command."
              />
            ) : (
              <DataTable
                label="Quran reciters"
                columns={RECITER_COLUMNS}
                rows={rows}
                getKey={({ id }) => id}
              />
            )
          }
        </QueryView>
      </Section>
      <Section title="Quran translations" isFlush>
        <QueryView query={translations}>
          {(rows) =>
            rows.length === 0 ? (
              <StateView
                icon={TranslateIcon}
                title="No translation is installed"
                message="Readers can download one once it’s added with the import-translation command."
              />
            ) : (
              <DataTable
                label="Quran translations"
                columns={TRANSLATION_COLUMNS}
                rows={rows}
                getKey={({ id }) => id}
              />
            )
          }
        </QueryView>
      </Section>
      <Section title="Mosques" description="More are added with the import-mosques command.">
        <QueryView query={mosques}>
          {({ mappedCount, approximateCount }) => (
            <Group gap={64}>
              {renderMosqueCount(mappedCount, 'imported from a map')}
              {renderMosqueCount(approximateCount, 'built in, with an approximate position')}
            </Group>
          )}
        </QueryView>
      </Section>
    </Page>
  );
}
