import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import type { Coordinates } from '../../domain/location';
import { MAX_SHOWN_MOSQUE_COUNT } from '../../domain/mosque';
import { useLocalization } from '../../i18n';
import type { MosqueSearchResult } from '../../tasks/find-mosques';
import { Banner, ListCard, ListRow, Row, SPACING, Text, useTheme } from '../../ui';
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

  return (
    <>
      <MosqueMap
        position={position}
        mosques={mosques}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
      <ScrollView contentContainerStyle={styles.content}>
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
              : t('mosque.nearest', { total: count })}
          </Text>
          {isLoading && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          )}
        </Row>
        <ListCard>
          {mosques.map((mosque) => {
            const { name, distance } = describeMosque(mosque, localization);
            return (
              <ListRow
                key={mosque.id}
                icon={MosqueIcon}
                title={name}
                subtitle={distance}
                onPress={() => setSelectedId(mosque.id)}
              />
            );
          })}
        </ListCard>
        <Text variant="caption" color="textMuted" align="center">
          {t('mosque.credit')}
        </Text>
      </ScrollView>
      {selectedMosque && (
        <MosqueSheet mosque={selectedMosque} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  heading: { paddingHorizontal: SPACING.xs },
  count: { flex: 1 },
});
