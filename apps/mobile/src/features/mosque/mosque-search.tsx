import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getLocationLabel, type LocationSetting } from '../../domain/location';
import { RADIUS_OPTIONS_KM } from '../../domain/mosque';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { findMosques } from '../../tasks/find-mosques';
import { ChipGroup, IconButton, ListSkeleton, Screen, SPACING } from '../../ui';
import { ApiErrorState } from '../api';
import { MosqueResults } from './mosque-results';
import { NoMosques } from './no-mosques';
import { useSearchPosition } from './use-search-position';

const DEFAULT_RADIUS_KM = 5;

export function MosqueSearch({ location }: { location: LocationSetting }): ReactNode {
  const { t, language } = useLocalization();
  const services = useServices();
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const { position, isCurrent, isLocating, locateUser } = useSearchPosition(location);
  const search = useQuery({
    queryKey: ['mosques', position, radiusKm],
    queryFn: () => findMosques(services, position, radiusKm),
    // The map stays mounted while another radius loads.
    placeholderData: keepPreviousData,
  });
  const retrySearch = (): void => void search.refetch();

  function getSubtitle(): string {
    if (isLocating) return t('mosque.locating');
    if (isCurrent) return t('mosque.nearYou');
    return t('mosque.nearCity', { city: getLocationLabel(location, language) });
  }

  function renderState(): ReactNode {
    if (search.isFetching) return <ListSkeleton />;
    if (!search.isError) return <NoMosques radiusKm={radiusKm} onChangeRadius={setRadiusKm} />;
    return (
      <ApiErrorState
        error={search.error}
        offlineMessage={t('mosque.offline')}
        onRetry={retrySearch}
      />
    );
  }

  return (
    <Screen
      title={t('mosque.title')}
      subtitle={getSubtitle()}
      isScrollable={false}
      actions={
        <IconButton
          icon={CrosshairIcon}
          color="primary"
          weight={isCurrent ? 'fill' : 'regular'}
          label={t('mosque.usePosition')}
          isDisabled={isLocating}
          onPress={locateUser}
        />
      }
    >
      <View style={styles.radius}>
        <ChipGroup<number>
          label={t('mosque.radius')}
          options={RADIUS_OPTIONS_KM.map((value) => ({
            value,
            label: t('mosque.kilometres', { distance: value }),
          }))}
          value={radiusKm}
          onChange={setRadiusKm}
        />
      </View>
      {search.data?.mosques.length ? (
        <MosqueResults
          {...search.data}
          position={position}
          isLoading={search.isFetching}
          onRetry={retrySearch}
          onLocate={isCurrent || isLocating ? undefined : locateUser}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.state}>{renderState()}</ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  radius: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  state: { flexGrow: 1 },
});
