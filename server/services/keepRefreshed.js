const REFRESH_MS = 5000;

/**
 * Has a service pick up each new import, now and from then on. While that fails, the service keeps
 * what it has. Gives a function that stops it.
 */
export async function keepRefreshed(service, logger) {
  const refresh = () =>
    service.refresh().catch(err => logger.warn({ err }, 'Could not look for a new import'));

  let latest = refresh();
  await latest;
  const timer = setInterval(() => (latest = refresh()), REFRESH_MS);

  return async () => {
    clearInterval(timer);
    await latest;
  };
}
