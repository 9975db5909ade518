import type { Guide } from '@islamic-all-one/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { listGuides } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { ListCard } from '../../../ui';
import { NavigationRow } from '../components/navigation-row';
import { Illustration } from '../illustrations/illustration';

const THUMBNAIL_SIZE = 60;

export function GuideList({ section }: { section: Guide['section'] }): ReactNode {
  const { language } = useLocalization();
  const guides = listGuides().filter((guide) => guide.section === section);
  return (
    <ListCard>
      {guides.map((guide) => (
        <NavigationRow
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
