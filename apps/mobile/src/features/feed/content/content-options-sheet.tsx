import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserFocusIcon } from 'phosphor-react-native/src/icons/UserFocus';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { ListCard, ListRow, type ListRowProps, Sheet, useTextActions } from '../../../ui';
import { useRequireSignIn, useSession } from '../../account';
import { useRunRequest } from '../../api';
import { openPostEditor, openReport } from '../navigation';
import { type Comment, type Content, isComment } from '../types';
import { useContentRemoval } from './use-content-removal';

export interface ContentOptionsHandlers {
  onEditComment?(comment: Comment): void;
  /** Called after the user deletes a post or blocks its author. */
  onPostRemoved?(): void;
}

interface ContentOptionsSheetProps extends ContentOptionsHandlers {
  /** Null closes the sheet. The component stays mounted, so that an action survives a sign-in. */
  content: Content | null;
  onClose(): void;
}

type ContentOption = Pick<ListRowProps, 'title' | 'icon' | 'tone'> & { onSelect(): void };

export function ContentOptionsSheet({
  content,
  onClose,
  onEditComment,
  onPostRemoved,
}: ContentOptionsSheetProps): ReactNode {
  const { t } = useLocalization();
  const user = useSession();
  const requireSignIn = useRequireSignIn();
  const runRequest = useRunRequest();
  const { copyText } = useTextActions();
  const { deleteContent, blockAuthor } = useContentRemoval(onPostRemoved);
  if (!content) return null;

  const type = isComment(content) ? 'comment' : 'post';
  const editOption: ContentOption = {
    icon: PencilSimpleIcon,
    title: t(`feed.${type}.edit`),
    onSelect: () => (isComment(content) ? onEditComment?.(content) : openPostEditor(content.id)),
  };
  const ownOptions: ContentOption[] = [
    ...(content.status === 'removed' ? [] : [editOption]),
    {
      icon: TrashIcon,
      tone: 'danger',
      title: t(`feed.${type}.delete`),
      onSelect: () => runRequest(() => deleteContent(content)),
    },
  ];
  const safetyOptions: ContentOption[] = [
    {
      icon: FlagIcon,
      tone: 'accent',
      title: t(`feed.${type}.report`),
      onSelect: () => requireSignIn(() => openReport(content.id)),
    },
    {
      icon: UserFocusIcon,
      tone: 'accent',
      title: t('feed.report.member'),
      onSelect: () => requireSignIn(() => openReport(content.author.id)),
    },
    {
      icon: ProhibitIcon,
      tone: 'danger',
      title: t('feed.block.action'),
      onSelect: () => requireSignIn(() => runRequest(() => blockAuthor(content))),
    },
  ];
  const copyOption: ContentOption = {
    icon: CopyIcon,
    title: t('feed.copyText'),
    onSelect: () => copyText(content.text),
  };
  const options = [
    ...(content.text ? [copyOption] : []),
    ...(content.author.id === user?.id ? ownOptions : safetyOptions),
  ];

  return (
    <Sheet title={t(`feed.${type}.options`)} isOpen onClose={onClose}>
      <ListCard>
        {options.map(({ onSelect, ...option }) => (
          <ListRow
            key={option.title}
            {...option}
            trailing={null}
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
