import { waitFor } from '@testing-library/react-native';
import { launchShop } from '../../../test/launchShop.js';
import { selectLatestToast } from '../toasts/toastSlice.js';
import { buyProduct, checkPurchases, restorePurchases } from './billingThunks.js';

const ALLGAEU = 'region.allgaeu';

async function ownerOfAllgaeu(os) {
  const shop = await launchShop({ os });
  await shop.dispatch(buyProduct(ALLGAEU));
  await shop.download('allgaeu', 'kempten');
  return shop;
}

describe.each(['android', 'ios'])('on %s', os => {
  test('a bought map shows after an offline restart', async () => {
    const shop = await ownerOfAllgaeu(os);
    shop.controls.network.setOnline(false);
    expect((await shop.relaunch()).usableIds()).toContain('allgaeu');
  });

  test('backing out of a purchase unlocks nothing and shows no error', async () => {
    const shop = await launchShop({ os });
    shop.controls.billing.answerNextPurchase('cancelled');
    await shop.dispatch(buyProduct(ALLGAEU));
    expect(shop.statusOf('allgaeu').access).toBe('purchasable');
    expect(selectLatestToast(shop.store.getState())).toBeNull();
  });

  test('a pending purchase unlocks its region only when it is approved', async () => {
    const shop = await launchShop({ os });
    shop.controls.billing.answerNextPurchase('pending');
    await shop.dispatch(buyProduct(ALLGAEU));
    expect(shop.statusOf('allgaeu').access).toBe('purchasable');
    shop.controls.billing.approvePending();
    await waitFor(() => expect(shop.statusOf('allgaeu').access).toBe('owned'));
  });

  test('an automatic check of a signed-out store takes nothing away', async () => {
    const shop = await ownerOfAllgaeu(os);
    shop.controls.billing.signOut();
    await shop.dispatch(checkPurchases());
    expect(shop.usableIds()).toContain('allgaeu');
  });

  test('a restore that fails changes nothing', async () => {
    const shop = await ownerOfAllgaeu(os);
    shop.controls.billing.setReachable(false);
    await shop.dispatch(restorePurchases());
    expect(shop.usableIds()).toEqual(['allgaeu', 'kempten']);
  });

  test('a restore rewrites what came from the store, and leaves free regions', async () => {
    const shop = await ownerOfAllgaeu(os);
    shop.controls.billing.signOut();
    shop.controls.billing.grant('region.utrecht');
    await shop.dispatch(restorePurchases());
    expect([shop.usableIds(), shop.statusOf('utrecht').access]).toEqual([['kempten'], 'owned']);
  });
});

test('a refund that the App Store reports hides the region', async () => {
  const shop = await ownerOfAllgaeu('ios');
  shop.controls.billing.refund(ALLGAEU);
  await waitFor(() => expect(shop.usableIds()).toEqual(['kempten']));
});
