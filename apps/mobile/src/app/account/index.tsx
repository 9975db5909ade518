import type { ReactNode } from 'react';
import { AccountScreen } from '../../features/account';
import { AvatarEditor, BlockedUsersRow } from '../../features/feed';

export default function AccountRoute(): ReactNode {
  return (
    <AccountScreen avatar={<AvatarEditor />}>
      <BlockedUsersRow />
    </AccountScreen>
  );
}
