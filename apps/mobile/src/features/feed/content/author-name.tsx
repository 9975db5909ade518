import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { Row } from '../../../ui';
import type { Author } from '../types';
import { UserText } from './user-text';

/** The row keeps the name beside the avatar, whatever the name's direction. */
export function AuthorName({ author }: { author: Author }): ReactNode {
  const { t } = useLocalization();
  return (
    <Row>
      <UserText
        text={author.displayName || t('account.unnamed')}
        variant="label"
        weight="semibold"
        numberOfLines={2}
        style={{ flexShrink: 1 }}
      />
    </Row>
  );
}
