import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { TruckIcon } from 'phosphor-react-native/src/icons/Truck';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { OrderStatus } from '../../../domain/shop';
import type { IconSource, Tone } from '../../../ui';

export const STATUS_STYLES: Record<OrderStatus, { icon: IconSource; tone: Tone }> = {
  placed: { icon: ReceiptIcon, tone: 'accent' },
  confirmed: { icon: CheckCircleIcon, tone: 'primary' },
  shipped: { icon: TruckIcon, tone: 'primary' },
  delivered: { icon: HouseLineIcon, tone: 'primary' },
  cancelled: { icon: XCircleIcon, tone: 'danger' },
};
