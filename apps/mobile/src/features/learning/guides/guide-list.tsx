import type { Guide } from '@islamic-all-one/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { ListCard, ListRow } from '../../../ui';
import { Illustration } from '../illustrations/illustration';

const THUMBNAIL_SIZE = 60;

export function GuideList({ guides }: { guides: readonly Guide[] }): ReactNode {
  const { language } = useLocalization();
  return (
    <ListCard>
      {guides.map((guide) => (
        <ListRow
          key={guide.id}
          leading={<Illustration id={guide.illustration} thumbnailSize={THUMBNAIL_SIZE} />}
          title={guide.title[language]}
          subtitle={guide.summary[language]}
          onPress={() => router.push(`/guide/${guide.id}`)}
        />
      ))}
    </ListCard>
  );
}
