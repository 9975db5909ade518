import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import type { Recipient } from '../../domain/shop';
import { ListCard, ListRow } from '../../ui';

/** Keeps the plus sign of a phone number at its left in Arabic. */
const LEFT_TO_RIGHT_MARK = '\u200e';

export function RecipientCard({ recipient }: { recipient: Recipient }): ReactNode {
  return (
    <ListCard>
      <ListRow icon={MapPinIcon} title={recipient.name} subtitle={recipient.address} />
      <ListRow icon={PhoneIcon} title={LEFT_TO_RIGHT_MARK + recipient.phone} />
    </ListCard>
  );
}
