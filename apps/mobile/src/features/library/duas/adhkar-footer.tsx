import type { AdhkarOccasion, Dua } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { ProgressBar, Text } from '../../../ui';
import { useAdhkarStatus } from './use-adhkar-status';

interface AdhkarFooterProps {
  occasion: AdhkarOccasion;
  duas: readonly Dua[];
}

export function AdhkarFooter({ occasion, duas }: AdhkarFooterProps): ReactNode {
  const { t } = useLocalization();
  const { progress, label } = useAdhkarStatus(occasion, duas);
  return (
    <>
      <ProgressBar label={label} progress={progress} />
      <Text
        variant="label"
        weight="medium"
        color="primary"
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {progress === 1 ? t('library.adhkar.complete') : label}
      </Text>
    </>
  );
}
