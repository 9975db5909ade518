import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { Row, SPACING, Text } from '../../ui';
import { AppIcon } from './app-icon';
import type { AppUsage } from './use-screen-time';

export function AppUsageRow({ app, minutes }: AppUsage): ReactNode {
  const { formatDuration } = useLocalization();
  return (
    <Row accessible gap={SPACING.md}>
      <AppIcon uri={app.iconUri} />
      <Text style={{ flex: 1 }}>{app.name}</Text>
      <Text variant="label" color="textMuted">
        {formatDuration(minutes)}
      </Text>
    </Row>
  );
}
