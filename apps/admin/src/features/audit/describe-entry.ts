import type { Schemas } from '@islamic-all-one/api-client';

type AuditEntry = Schemas['AdminAuditEntry'];

export interface EntryDescription {
  text: string;
  /** The console's page for what changed. */
  path?: string;
}

const CONTENT_NOUNS: Record<string, string> = {
  hadith: 'hadith',
  dua: 'dua',
  course: 'course',
  clip: 'recording',
};

/** Returns `entry` as a sentence. An operation without one, or one that did not finish, is shown by its id and path. */
export function describeEntry(entry: AuditEntry): EntryDescription {
  const request: Record<string, string> = Object(entry.request);
  const result: Record<string, string> = Object(entry.result);
  const productPath = `/products/${result.id}`;
  const orderPath = `/orders/${result.id}`;
  const contentName = `the ${CONTENT_NOUNS[result.kind ?? '']} “${result.id}”`;
  const contentPath =
    result.kind === 'clip' ? '/content/clip' : `/content/${result.kind}/${result.id}`;
  const member = entry.targetEmail ?? 'a deleted account';

  const descriptionByOperation: Record<string, EntryDescription> = {
    adminCreateProduct: { text: `Added the product ${result.sku}`, path: productPath },
    adminUpdateProduct: { text: `Edited the product ${result.sku}`, path: productPath },
    adminArchiveProduct: { text: `Archived the product ${result.sku}`, path: productPath },
    adminRestoreProduct: { text: `Put the product ${result.sku} back on sale`, path: productPath },
    adminImportProducts: {
      text: `Imported products: ${result.createCount} new, ${result.updateCount} updated`,
    },
    uploadProductImage: { text: 'Uploaded a product photo' },
    adminUpdateOrderStatus: {
      text: `Marked order #${result.number} as ${request.status}`,
      path: orderPath,
    },
    adminUpdateTrackingNumber: {
      text: `Changed the tracking number of order #${result.number}`,
      path: orderPath,
    },
    adminUpdateShopSettings: { text: 'Changed the delivery settings', path: '/delivery' },
    restoreReportTarget: {
      text: entry.targetEmail
        ? `Dismissed the reports about ${member}`
        : 'Restored a reported post or comment',
    },
    removeReportTarget: {
      text: entry.targetEmail
        ? `Cleared the name and photo of ${member}`
        : 'Removed a reported post or comment',
    },
    suspendUser: { text: `Suspended ${member}` },
    liftSuspension: { text: `Lifted the suspension of ${member}` },
    addBlockedWord: { text: `Blocked “${result.word}”` },
    deleteBlockedWord: { text: `Unblocked “${result.word}”` },
    uploadAudioClip: { text: 'Uploaded a recording' },
    adminSaveDraft: { text: `Saved a draft of ${contentName}`, path: contentPath },
    adminDiscardDraft: { text: `Discarded the draft of ${contentName}` },
    adminPublishContent: { text: `Published ${contentName}`, path: contentPath },
    adminWithdrawContent: { text: `Withdrew ${contentName}`, path: contentPath },
  };
  const description = entry.isConfirmed ? descriptionByOperation[entry.operationId] : undefined;
  return description ?? { text: `${entry.operationId} (${entry.path})` };
}
