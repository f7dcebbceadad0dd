import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton.js';
import { useProduct } from '../../data/billing/useProduct.js';

export function BuyButton({ region, isCompact }) {
  const { t } = useTranslation();
  const { price, isBuying, buy } = useProduct(region.productId);

  const texts = price ? 'store.actions.buyFor' : 'store.actions.buy';
  const values = { name: region.name, price };

  return (
    <PillButton
      kind={isCompact ? 'plain' : 'accent'}
      label={t(`${texts}.${isCompact ? 'short' : 'label'}`, values)}
      aria-label={t(`${texts}.spoken`, values)}
      isCompact={isCompact}
      isBusy={isBuying}
      onPress={buy}
    />
  );
}
