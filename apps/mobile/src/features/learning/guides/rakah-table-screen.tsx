import type { ReactNode } from 'react';
import { listRakahRows } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { Banner, Deferred, ListCard, Screen } from '../../../ui';
import { RakahRowView } from './rakah-row-view';

export function RakahTableScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('learning.rakahs.title')} subtitle={t('learning.rakahs.order')}>
      <ListCard>
        {listRakahRows().map((row) => (
          <RakahRowView key={row.prayer} row={row} />
        ))}
      </ListCard>
      <Deferred>
        <Banner message={t('learning.rakahs.legend')} />
      </Deferred>
    </Screen>
  );
}
