import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import type { Recipient } from '../../domain/shop';
import { ListCard, ListRow } from '../../ui';
import { markLeftToRight } from './mark-left-to-right';

export function RecipientCard({ recipient }: { recipient: Recipient }): ReactNode {
  return (
    <ListCard>
      <ListRow icon={MapPinIcon} title={recipient.name} subtitle={recipient.address} />
      <ListRow icon={PhoneIcon} title={markLeftToRight(recipient.phone)} />
    </ListCard>
  );
}
