import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { selectDownload } from '../../data/downloads/downloadsSlice.js';
import { selectInstall } from '../../data/regions/installsSlice.js';
import { catalogueRows } from './catalogueRows.js';
import { useCountryName } from './useCountryName.js';

const SHELVES = {
  all: () => true,
  free: (state, region) => region.freeOffer,
  onDevice: (state, { id }) => Boolean(selectInstall(state, id) ?? selectDownload(state, id)),
};

export const SHELF_NAMES = Object.keys(SHELVES);

/** The list's rows, narrowed by the typed text and the chosen shelf. */
export function useCatalogueFilter(regions) {
  const { language } = useTranslation().i18n;
  const nameOfCountry = useCountryName();
  const [text, setText] = useState('');
  const [shelf, setShelf] = useState('all');

  const shelved = useSelector(
    state => regions.filter(region => SHELVES[shelf](state, region)),
    shallowEqual,
  );
  const rows = useMemo(
    () => catalogueRows(shelved, { text, nameOfCountry, language }),
    [shelved, text, nameOfCountry, language],
  );

  function reset() {
    setText('');
    setShelf('all');
  }

  return { rows, text, setText, shelf, setShelf, reset };
}
