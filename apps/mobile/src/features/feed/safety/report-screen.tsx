import { readData } from '@islamic-all-one/api-client';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { Banner, Button, navigateBack, OptionList, Screen, Text } from '../../../ui';
import { useDescribeError } from '../../api';
import type { ReportReason } from '../types';

const REASONS: ReportReason[] = [
  'spam',
  'harassment',
  'hate',
  'violence',
  'sexual',
  'misinformation',
  'other',
];

/** Reports the post, comment or user that the route's `targetId` names. */
export function ReportScreen(): ReactNode {
  const { t } = useLocalization();
  const { api, toaster } = useServices();
  const { targetId } = useLocalSearchParams<{ targetId: string }>();
  const describeError = useDescribeError();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const reportMutation = useMutation({
    mutationFn: (reason: ReportReason) =>
      readData(api.POST('/reports', { body: { targetId, reason } })),
    onSuccess: () => toaster.showSuccess(t('feed.report.sent')),
  });
  return (
    <Screen
      title={t('feed.report.title')}
      footer={
        <>
          {reportMutation.isError && (
            <Banner tone="danger" message={describeError(reportMutation.error)} />
          )}
          <Button
            label={t('feed.report.send')}
            isDisabled={selectedReason === null}
            isLoading={reportMutation.isPending}
            onPress={() =>
              selectedReason && reportMutation.mutate(selectedReason, { onSuccess: navigateBack })
            }
          />
        </>
      }
    >
      <Text role="heading" variant="heading">
        {t('feed.report.question')}
      </Text>
      <Text variant="label" color="textMuted">
        {t('feed.report.privacy')}
      </Text>
      <OptionList<ReportReason>
        label={t('feed.report.question')}
        options={REASONS.map((value) => ({ value, label: t(`feed.report.reasons.${value}`) }))}
        value={selectedReason}
        onChange={setSelectedReason}
      />
    </Screen>
  );
}
