import type { ReactNode } from 'react';
import { loadKalimas } from '../../../domain/library';
import { useLocalization } from '../../../i18n';
import { Banner, ItemList, Screen } from '../../../ui';
import { KalimaCard } from './kalima-card';

export function KalimasScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('library.kalimas.title')} isScrollable={false}>
      <ItemList
        items={loadKalimas()}
        estimatedItemHeight={550}
        renderItem={(kalima, index) => <KalimaCard kalima={kalima} number={index + 1} />}
        footer={<Banner message={t('library.kalimas.introduction')} />}
      />
    </Screen>
  );
}
