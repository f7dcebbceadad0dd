import { catalogueSettled, selectPublishedRegions } from '../catalogue/catalogueSlice.js';
import { fetchCatalogue } from '../catalogue/catalogueThunks.js';
import { failureOf } from '../downloads/failures.js';
import { toursChanged } from '../tours/toursSlice.js';
import { replaceRegionToursStatements } from '../tours/tourStatements.js';
import { amendInstallStatement } from './installRepository.js';
import { installAmended, selectInstall } from './installsSlice.js';

function selectHasNewTours(state, region) {
  const install = selectInstall(state, region.id);
  return install?.version === region.version && install.toursHash !== region.toursHash;
}

const replaceTours =
  region =>
  async (dispatch, getState, { database }) => {
    const tours = await dispatch(fetchCatalogue([region.id]));
    const statements = await replaceRegionToursStatements(region.id, tours);
    if (!selectHasNewTours(getState(), region)) return;

    const { folderName } = selectInstall(getState(), region.id);
    await database.batch([...statements, amendInstallStatement(folderName, region)]);
    dispatch(installAmended({ folderName, region }));
    dispatch(toursChanged());
  };

/** Editors can change a region's tours without changing its map. That needs no tap on Update. */
export const refreshTours = () => async (dispatch, getState) => {
  try {
    for (const region of selectPublishedRegions(getState())) {
      if (selectHasNewTours(getState(), region)) await dispatch(replaceTours(region));
    }
  } catch (error) {
    dispatch(catalogueSettled({ failure: failureOf(error) }));
  }
};
