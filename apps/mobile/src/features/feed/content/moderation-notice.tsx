import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { Banner } from '../../../ui';
import type { Content } from '../types';

/** Tells the author why others cannot see their post or comment. */
export function ModerationNotice({ content }: { content: Content }): ReactNode {
  const { t } = useLocalization();
  const { status, hiddenReasons = [] } = content;
  if (status === 'visible') return null;
  const reasons = hiddenReasons
    .map((reason) => t(`feed.report.reasons.${reason}`))
    .join(t('feed.moderation.reasonSeparator'));
  return (
    <Banner
      icon={EyeSlashIcon}
      title={t(`feed.moderation.${status}`)}
      message={t('feed.moderation.reasons', { reasons })}
    />
  );
}
