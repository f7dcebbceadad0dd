const ACCESS_BY_KIND = { region: 'owned', subscriptionAll: 'subscribed', free: 'free' };

const ACTIONS_BY_STATE = {
  notDownloaded: 'download',
  queued: 'cancel',
  downloading: 'cancel',
  failed: 'retry',
  downloaded: 'show',
  updateAvailable: 'update',
};

function accessOf({ region, entitlement }) {
  if (entitlement) return ACCESS_BY_KIND[entitlement.kind];
  return region.freeOffer ? 'free' : 'purchasable';
}

function stateOf({ region, install, download }) {
  if (download) return download.state;
  if (!install) return 'notDownloaded';
  return region.version > install.version ? 'updateAvailable' : 'downloaded';
}

function actionOf({ region, entitlement }, state) {
  const action = ACTIONS_BY_STATE[state];
  if (action === 'cancel') return action;
  if (!entitlement) return region.freeOffer ? 'get' : 'buy';
  // A map that was free when it was taken stays usable, but the server now wants a receipt for it.
  const lacksReceipt = !region.freeOffer && entitlement.kind === 'free';
  return lacksReceipt && action !== 'show' ? 'buy' : action;
}

/**
 * What the store shows for a region, from three separate facts: its `entitlement`, its `install`
 * and its `download`, any of which may be missing. `action` is the next thing to do with it.
 */
export function regionStatus(facts) {
  const { region, entitlement, install, download } = facts;
  const state = stateOf(facts);
  return {
    access: accessOf(facts),
    state,
    action: actionOf(facts, state),
    progress: download ? download.doneBytes / download.region.packageBytes : 0,
    failure: download?.failure ?? null,
    isInstalled: Boolean(install),
    isLapsed: Boolean(install) && !entitlement && !region.freeOffer,
  };
}
