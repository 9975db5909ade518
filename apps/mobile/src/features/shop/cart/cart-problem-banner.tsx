import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import type { CartItem, CartProblem } from '../../../domain/shop';
import { useLocalization } from '../../../i18n';
import { Banner } from '../../../ui';
import { useFormatPrice } from '../use-format-price';

interface CartProblemBannerProps {
  item: CartItem;
  problem: CartProblem;
  onResolve(): void;
}

export function CartProblemBanner({ item, problem, onResolve }: CartProblemBannerProps): ReactNode {
  const { t } = useLocalization();
  const formatPrice = useFormatPrice();
  const { quantity: stock, unitPrice, currency } = { ...item, ...problem.resolution };
  const { message, label } = {
    unavailable: { message: t('shop.problems.unavailable'), label: t('shop.problems.remove') },
    soldOut: { message: t('shop.product.soldOut'), label: t('shop.problems.remove') },
    shortfall: {
      message: t('shop.product.lowStock', { stock }),
      label: t('shop.problems.reduce', { stock }),
    },
    priceChanged: {
      message: t('shop.problems.priceChanged', { price: formatPrice(unitPrice, currency) }),
      label: t('shop.problems.acceptPrice'),
    },
  }[problem.kind];
  return (
    <Banner
      tone="danger"
      icon={WarningCircleIcon}
      message={message}
      actions={[{ label, onPress: onResolve }]}
    />
  );
}
