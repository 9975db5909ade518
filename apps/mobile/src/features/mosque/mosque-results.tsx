import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../domain/location';
import { MAX_SHOWN_MOSQUE_COUNT, type NearbyMosque } from '../../domain/mosque';
import { useLocalization } from '../../i18n';
import type { MosqueSearchResult } from '../../tasks/find-mosques';
import { Banner, ItemList, ListRow, Row, SPACING, Text, useTheme } from '../../ui';
import { describeMosque } from './describe-mosque';
import { MosqueMap } from './mosque-map';
import { MosqueSheet } from './mosque-sheet';

interface MosqueResultsProps extends MosqueSearchResult {
  position: Coordinates;
  isLoading: boolean;
  onRetry(): void;
  /** Offered while the distances are not from the user's current position. */
  onLocate?(): void;
}

export function MosqueResults({
  mosques,
  isCached,
  position,
  isLoading,
  onRetry,
  onLocate,
}: MosqueResultsProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { colors } = useTheme();
  const [selectedId, setSelectedId] = useState<number | null>(null);
  const selectedMosque = mosques.find((mosque) => mosque.id === selectedId);
  const count = mosques.length;

  function renderMosque(mosque: NearbyMosque): ReactNode {
    const { name, distance } = describeMosque(mosque, localization);
    return (
      <ListRow
        icon={MosqueIcon}
        title={name}
        subtitle={distance}
        onPress={() => setSelectedId(mosque.id)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {isCached && (
        <Banner
          icon={CloudSlashIcon}
          message={t('mosque.cached')}
          actions={[{ label: t('common.retry'), onPress: onRetry }]}
        />
      )}
      {onLocate && !isCached && (
        <Banner
          tone="primary"
          message={t('mosque.storedLocation')}
          actions={[{ label: t('mosque.usePosition'), onPress: onLocate }]}
        />
      )}
      <Row style={styles.heading}>
        <Text role="heading" weight="semibold" aria-live="polite" style={styles.count}>
          {count < MAX_SHOWN_MOSQUE_COUNT
            ? t('mosque.count', { count })
            : t('mosque.nearest', { totalCount: count })}
        </Text>
        {isLoading && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
      </Row>
    </View>
  );

  return (
    <>
      <MosqueMap
        position={position}
        mosques={mosques}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
      <ItemList
        variant="grouped"
        items={mosques}
        estimatedItemHeight={70}
        renderItem={renderMosque}
        header={header}
        footer={
          <Text variant="caption" color="textMuted" align="center" style={styles.credit}>
            {t('mosque.credit')}
          </Text>
        }
      />
      {selectedMosque && (
        <MosqueSheet mosque={selectedMosque} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  heading: { paddingHorizontal: SPACING.xs },
  count: { flex: 1 },
  credit: { marginTop: SPACING.md },
});
