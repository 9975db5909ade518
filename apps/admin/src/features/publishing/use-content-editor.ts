import { hasErrorCode } from '@islamic-all-one/api-client';
import { useForm, type UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { showSuccess } from '../../ui/notify';
import { changeItem, type ContentItem, saveDraft } from './content-api';
import { CONTENT_KINDS, type EditableKind, findLatestDocument } from './content-kinds';
import { type ContentDocument, removeBlanks } from './document';

export type EditorAction = 'save' | 'publish' | 'withdraw' | 'discard';

const SUCCESS_MESSAGES: Record<EditorAction, string> = {
  save: 'The draft is saved. The app doesn’t show it yet.',
  publish: 'It’s published.',
  withdraw: 'It’s withdrawn from the app.',
  discard: 'The draft is discarded.',
};

interface ContentEditorState {
  form: UseFormReturnType<ContentDocument>;
  /** The item as this editor last loaded or saved it. */
  item: ContentItem;
  isDirty: boolean;
  hasConflict: boolean;
  pendingAction: EditorAction | undefined;
  runAction(action: EditorAction): void;
  overwriteLatest(): void;
  loadLatest(): void;
}

export function useContentEditor(kind: EditableKind, latest: ContentItem): ContentEditorState {
  const navigate = useNavigate();
  const [item, setItem] = useState(latest);
  const [savedValues, setSavedValues] = useState(
    () =>
      findLatestDocument(kind, latest) ?? { id: latest.id, ...CONTENT_KINDS[kind].createFields() },
  );
  const form = useForm<ContentDocument>({ initialValues: savedValues });

  function loadItem(nextItem: ContentItem): void {
    const document = findLatestDocument(kind, nextItem);
    if (!document) return void navigate(`/content/${kind}`, { replace: true });
    setItem(nextItem);
    setSavedValues(document);
    form.setInitialValues(document);
    form.reset();
  }

  async function applyAction(action: EditorAction, baseItem: ContentItem): Promise<void> {
    if (action === 'discard') return loadItem(await changeItem(baseItem, action));
    if (action === 'withdraw') return setItem(await changeItem(baseItem, action));
    const values = form.getValues();
    const draftItem = await saveDraft(
      baseItem,
      action === 'publish' ? (removeBlanks(values) as ContentDocument) : values,
    );
    setItem(draftItem);
    setSavedValues(values);
    if (action === 'publish') setItem(await changeItem(draftItem, action));
  }

  const mutation = useMutation({
    mutationFn: ({ action, baseItem }: { action: EditorAction; baseItem: ContentItem }) =>
      applyAction(action, baseItem),
    meta: { showsConflictInline: true },
    onSuccess: (_, { action }) => showSuccess(SUCCESS_MESSAGES[action]),
  });

  return {
    form,
    item,
    isDirty:
      JSON.stringify(removeBlanks(form.values)) !== JSON.stringify(removeBlanks(savedValues)),
    hasConflict: hasErrorCode(mutation.error, 'version_conflict'),
    pendingAction: mutation.isPending ? mutation.variables.action : undefined,
    runAction: (action) => mutation.mutate({ action, baseItem: item }),
    overwriteLatest: () => mutation.mutate({ action: 'save', baseItem: latest }),
    loadLatest() {
      loadItem(latest);
      mutation.reset();
    },
  };
}
