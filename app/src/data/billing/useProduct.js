import { useDispatch, useSelector } from 'react-redux';
import { selectIsBuying, selectIsPending, selectPrice } from './billingSlice.js';
import { buyProduct } from './billingThunks.js';

/** A product of the store. Its `price` is null until the store has named it. */
export function useProduct(productId) {
  const dispatch = useDispatch();
  return {
    price: useSelector(state => selectPrice(state, productId)),
    isPending: useSelector(state => selectIsPending(state, productId)),
    isBuying: useSelector(state => selectIsBuying(state, productId)),
    buy: () => dispatch(buyProduct(productId)),
  };
}
