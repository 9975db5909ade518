import { useLocalization } from '../../i18n';

const MEGABYTE = 1_000_000;
const MIN_DISPLAYED_MEGABYTES = 0.1;

/** Returns a function that writes a size as "2.9 MB". */
export function useFileSizeFormatter(): (sizeBytes: number) => string {
  const { t, formatNumber } = useLocalization();
  return (sizeBytes) => {
    const megabytes = Math.max(sizeBytes / MEGABYTE, MIN_DISPLAYED_MEGABYTES);
    return t('recitation.megabytes', { size: formatNumber(megabytes.toFixed(1)) });
  };
}
