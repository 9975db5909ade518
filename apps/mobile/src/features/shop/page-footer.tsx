import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useLocalization } from '../../i18n';
import { Banner, SPACING, useTheme } from '../../ui';

interface PageFooterProps {
  query: Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchNextPageError' | 'isFetching'> & {
    fetchNextPage(): Promise<unknown>;
  };
  /** Shown below the last page. */
  children?: ReactNode;
}

export function PageFooter({ query, children }: PageFooterProps): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  if (!query.hasNextPage) return children;
  return (
    <View style={{ padding: SPACING.lg }}>
      {query.isFetchNextPageError && !query.isFetching ? (
        <Banner
          message={t('shop.loadMoreFailed')}
          actions={[{ label: t('common.retry'), onPress: () => void query.fetchNextPage() }]}
        />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
    </View>
  );
}
