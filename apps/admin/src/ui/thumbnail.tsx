import { Avatar } from '@mantine/core';
import { ImageIcon } from '@phosphor-icons/react';
import type { ReactNode } from 'react';

export function Thumbnail({ url }: { url: string | undefined }): ReactNode {
  return (
    <Avatar src={url && `${url}/thumbnail`} alt="" size={40} radius="md" color="neutral">
      <ImageIcon />
    </Avatar>
  );
}
