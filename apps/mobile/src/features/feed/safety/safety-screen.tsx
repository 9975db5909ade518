import { useQuery } from '@tanstack/react-query';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { ListCard, ListRow, Screen, SectionTitle } from '../../../ui';
import { useDescribeError, useRunRequest } from '../../api';
import { BlockedUsersRow } from './blocked-users-row';
import { createCommunityQuery } from './community-query';
import { RulesList } from './rules-list';

export function SafetyScreen(): ReactNode {
  const { t } = useLocalization();
  const { api, device } = useServices();
  const runRequest = useRunRequest();
  const describeError = useDescribeError();
  const { data: community, error, refetch } = useQuery(createCommunityQuery({ api }));
  const status = error ? describeError(error) : t('common.loading');
  return (
    <Screen title={t('feed.safety.title')}>
      <ListCard>
        <BlockedUsersRow />
        <ListRow
          icon={EnvelopeSimpleIcon}
          title={t('feed.safety.contact')}
          subtitle={community?.contactEmail ?? status}
          onPress={() =>
            runRequest(() =>
              community ? device.openUrl(`mailto:${community.contactEmail}`) : refetch(),
            )
          }
        />
      </ListCard>
      <SectionTitle>{t('feed.rules.title')}</SectionTitle>
      <RulesList />
    </Screen>
  );
}
