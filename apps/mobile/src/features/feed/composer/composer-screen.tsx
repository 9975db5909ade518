import { useQueryClient } from '@tanstack/react-query';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { isDraftEmpty, isDraftPublishable } from '../../../domain/feed';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import type { TransferOptions } from '../../../services/feed';
import { postDraftValue, useStore, useValue } from '../../../store';
import { discardDraft, updateDraft } from '../../../tasks/feed/post-draft';
import { publishDraft } from '../../../tasks/feed/publish-draft';
import { Button, IconButton, navigateBack, Screen, useRunAction } from '../../../ui';
import { SignInNeeded, useSession } from '../../account';
import { addCachedPost } from '../query-cache';
import { useRulesPrompt } from '../safety/use-rules-prompt';
import { DraftMedia } from './draft-media';
import { PostTextField } from './post-text-field';
import { TransferFailure } from './transfer-failure';
import { TransferProgress } from './transfer-progress';
import { useTransfer } from './use-transfer';

const EMPTY_DRAFT = { text: '', hasVideo: false, files: [] };

/** Every change is stored at once, so leaving needs no question. */
export function ComposerScreen(): ReactNode {
  const { t } = useLocalization();
  const context = { services: useServices(), store: useStore() };
  const { dialogs, toaster } = context.services;
  const user = useSession();
  const queryClient = useQueryClient();
  const runAction = useRunAction();
  const draft = useValue(postDraftValue) ?? EMPTY_DRAFT;
  const { ensureRulesAccepted, rulesSheet } = useRulesPrompt();
  const transfer = useTransfer();
  const { activity, failure } = transfer;

  async function publishPost(options: TransferOptions): Promise<void> {
    Keyboard.dismiss();
    if (!(await ensureRulesAccepted())) return;
    addCachedPost(queryClient, await publishDraft(context, options));
    toaster.showSuccess(t('feed.composer.published'));
    if (!options.signal.aborted) navigateBack();
  }

  function changeText(text: string): void {
    // Above an open keyboard, the failure would cover the field on a small phone.
    transfer.clearFailure();
    updateDraft(context, { text });
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('feed.composer.discardTitle'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    await discardDraft(context);
  }

  if (!user) {
    return (
      <Screen title={t('feed.composer.title')}>
        <SignInNeeded message={t('feed.composer.signInMessage')} />
      </Screen>
    );
  }
  const hasContent = !isDraftEmpty(draft);
  const footer = activity ? (
    <TransferProgress {...activity} onCancel={transfer.cancelTransfer} />
  ) : (
    <>
      {failure && <TransferFailure {...failure} />}
      <Button
        label={t(failure?.phase === 'uploading' ? 'common.retry' : 'feed.composer.publish')}
        isDisabled={!isDraftPublishable(draft)}
        onPress={() => void transfer.runTransfer('uploading', publishPost)}
      />
    </>
  );
  return (
    <Screen
      title={t('feed.composer.title')}
      subtitle={hasContent ? t('feed.composer.draftSaved') : undefined}
      actions={
        hasContent && (
          <IconButton
            icon={TrashIcon}
            label={t('feed.composer.discard')}
            isDisabled={activity !== null}
            onPress={() => runAction(confirmDiscard)}
          />
        )
      }
      footer={footer}
    >
      <PostTextField
        text={draft.text}
        isReadOnly={activity?.phase === 'uploading'}
        onChange={changeText}
      />
      <DraftMedia files={draft.files} hasVideo={draft.hasVideo} transfer={transfer} />
      {rulesSheet}
    </Screen>
  );
}
