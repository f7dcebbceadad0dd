import { CycleMap } from '../components/map/CycleMap.js';

export function MapScreen() {
  return <CycleMap />;
}
