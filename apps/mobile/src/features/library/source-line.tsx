import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { Icon, Row, Text } from '../../ui';
import { type Citation, formatSource } from './format-source';

export function SourceLine(citation: Citation): ReactNode {
  const localization = useLocalization();
  return (
    <Row gap={6}>
      <Icon icon={BookOpenIcon} size={16} color="textMuted" />
      <Text variant="label" color="textMuted" style={{ flex: 1 }}>
        {formatSource(citation, localization)}
      </Text>
    </Row>
  );
}
