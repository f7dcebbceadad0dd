import { CYCLE_MAP_NATIVE_ZOOM } from '@radblatt/shared/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useShowOnMap } from '../../data/map/useShowOnMap.js';
import { useAddWaypoint } from '../../data/planner/useAddWaypoint.js';
import { useShowTour } from '../../data/tours/useShowTour.js';

/** What a tap on a result does: it adds a waypoint to the plan, or takes the map there. */
export function useChooseResult(purpose) {
  const navigation = useNavigation();
  const addWaypoint = useAddWaypoint();
  const showOnMap = useShowOnMap();
  const showTour = useShowTour();

  function addToPlan({ name, lon, lat }) {
    addWaypoint({ position: [lon, lat], name });
    navigation.goBack();
  }

  function show(result) {
    const place = { position: [result.lon, result.lat], zoom: CYCLE_MAP_NATIVE_ZOOM };
    if (result.type === 'tour') showTour(result);
    else if (result.type === 'region') showOnMap({ bbox: result.bbox });
    else if (result.type === 'highlight') showOnMap(place);
    else showOnMap({ ...place, label: result.name });
  }

  return purpose === 'waypoint' ? addToPlan : show;
}
