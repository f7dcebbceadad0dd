import { catalogueEndpoint } from '@radblatt/shared/api/catalogue.js';
import { failureOf } from '../downloads/failures.js';
import { saveCatalogueStatement } from './catalogueRepository.js';
import {
  catalogueChanged,
  catalogueRequested,
  catalogueSettled,
  selectIsCatalogueLoading,
  selectPublishedRegions,
} from './catalogueSlice.js';

/** Gives the tours of these regions. Every answer lists all regions too, and that list is kept. */
export const fetchCatalogue =
  (regionIds, signal) =>
  async (dispatch, getState, { api, database }) => {
    const query = { regionIds: regionIds.join(',') };
    const { regions, tours } = await api.call(catalogueEndpoint, { query, signal });
    if (JSON.stringify(regions) !== JSON.stringify(selectPublishedRegions(getState()))) {
      await database.batch([saveCatalogueStatement(regions)]);
      dispatch(catalogueChanged(regions));
    }
    return tours;
  };

/** Asks for the current list of regions. If that fails, the saved one stays. */
export const refreshCatalogue = () => async (dispatch, getState) => {
  if (selectIsCatalogueLoading(getState())) return;
  dispatch(catalogueRequested());
  try {
    await dispatch(fetchCatalogue([]));
    dispatch(catalogueSettled({ failure: null }));
  } catch (error) {
    dispatch(catalogueSettled({ failure: failureOf(error) }));
  }
};
