import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Names a country by its ISO code. Hermes has no Intl.DisplayNames. */
export function useCountryName() {
  const { t } = useTranslation();
  return useCallback(code => t(`store.countries.${code}`, { defaultValue: code }), [t]);
}
