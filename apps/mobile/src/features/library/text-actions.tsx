import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { IconButton, useTextActions } from '../../ui';

/** The copy and share buttons, for a row. */
export function TextActions({ text }: { text: string }): ReactNode {
  const { t } = useLocalization();
  const { copyText, shareText } = useTextActions();
  const appearance = { size: 22, color: 'textMuted' } as const;
  return (
    <>
      <IconButton
        {...appearance}
        icon={CopyIcon}
        label={t('common.copy')}
        onPress={() => copyText(text)}
      />
      <IconButton
        {...appearance}
        icon={ShareNetworkIcon}
        label={t('common.share')}
        onPress={() => shareText(text)}
      />
    </>
  );
}
