import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { DeviceMobileIcon } from '@phosphor-icons/react';
import { type ReactNode, useState } from 'react';
import { ConflictAlert } from '../../ui/conflict-alert';
import { focusFirstInvalidField } from '../../ui/form-errors';
import { Page } from '../../ui/page';
import { requestConfirmation } from '../../ui/request-confirmation';
import { SaveBar } from '../../ui/save-bar';
import type { ContentItem } from './content-api';
import {
  CONTENT_KINDS,
  type EditableKind,
  findBundledDocument,
  isShownInApp,
} from './content-kinds';
import { ContentStatus } from './content-status';
import { validateDocument } from './document';
import { DocumentContext } from './fields/use-field';
import { CourseFields } from './forms/course-fields';
import { DuaFields } from './forms/dua-fields';
import { HadithFields } from './forms/hadith-fields';
import { PreviewDrawer } from './preview/preview-drawer';
import { useContentEditor } from './use-content-editor';

const FIELDS_BY_KIND = { hadith: HadithFields, dua: DuaFields, course: CourseFields };

export function ContentEditor({
  kind,
  latest,
}: {
  kind: EditableKind;
  latest: ContentItem;
}): ReactNode {
  const editor = useContentEditor(kind, latest);
  const { form, item, isDirty, pendingAction, runAction } = editor;
  const [isPreviewOpen, preview] = useDisclosure();
  // A draft may be incomplete, so errors appear only after an attempt to publish.
  const [showsErrors, setShowsErrors] = useState(false);
  const errors = showsErrors ? validateDocument(kind, form.values) : {};
  const isBundled = findBundledDocument(kind, item.id) !== undefined;
  const isShown = isShownInApp(item, isBundled);
  const hasDraft = item.draft !== undefined;
  const isBusy = pendingAction !== undefined;
  const Fields = FIELDS_BY_KIND[kind];

  function confirmPublication(): void {
    const hasErrors = Object.keys(validateDocument(kind, form.values)).length > 0;
    setShowsErrors(hasErrors);
    if (hasErrors) return focusFirstInvalidField();
    requestConfirmation({
      title: `Publish this ${kind}?`,
      message: 'Everyone who uses the app will see it as it is now.',
      confirmLabel: 'Publish',
      isDestructive: false,
      onConfirm: () => runAction('publish'),
    });
  }

  function confirmWithdrawal(): void {
    requestConfirmation({
      title: `Withdraw this ${kind}?`,
      message:
        'It leaves each phone when that phone is next online. You can publish it again later.',
      confirmLabel: 'Withdraw',
      onConfirm: () => runAction('withdraw'),
    });
  }

  function confirmDiscard(): void {
    requestConfirmation({
      title: 'Discard this draft?',
      message: isShown
        ? 'The version that the app shows stays as it is.'
        : 'Everything written in it is deleted. This can’t be undone.',
      confirmLabel: 'Discard draft',
      onConfirm: () => runAction('discard'),
    });
  }

  return (
    <Page
      title={`${item.version === 0 && !isBundled ? 'New' : 'Edit'} ${kind}`}
      parent={{ label: CONTENT_KINDS[kind].listTitle, path: `/content/${kind}` }}
      badge={<ContentStatus item={item} isBundled={isBundled} />}
      actions={
        <>
          {hasDraft && !item.isWithdrawn && (
            <Button variant="default" disabled={isBusy} onClick={confirmDiscard}>
              Discard draft
            </Button>
          )}
          {isShown && (
            <Button variant="light" color="danger" disabled={isBusy} onClick={confirmWithdrawal}>
              Withdraw
            </Button>
          )}
        </>
      }
    >
      {editor.hasConflict && (
        <ConflictAlert onOverwrite={editor.overwriteLatest} onLoadLatest={editor.loadLatest} />
      )}
      <DocumentContext value={{ form, errors }}>
        <Fields />
      </DocumentContext>
      <SaveBar isDirty={isDirty} hasErrors={Object.keys(errors).length > 0}>
        <Button variant="subtle" px="xs" leftSection={<DeviceMobileIcon />} onClick={preview.open}>
          Preview
        </Button>
        <Button
          variant="default"
          disabled={!isDirty || isBusy}
          loading={pendingAction === 'save'}
          onClick={() => runAction('save')}
        >
          Save draft
        </Button>
        <Button
          disabled={(isShown && !isDirty && !hasDraft) || isBusy}
          loading={pendingAction === 'publish'}
          onClick={confirmPublication}
        >
          Publish
        </Button>
      </SaveBar>
      <PreviewDrawer
        kind={kind}
        values={form.values}
        isOpen={isPreviewOpen}
        onClose={preview.close}
      />
    </Page>
  );
}
