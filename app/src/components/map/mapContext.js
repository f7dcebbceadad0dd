import { createContext, useContext } from 'react';
import { useServices } from '../../data/ServicesContext.js';

export const MapViewContext = createContext(null);
export const MapTapsContext = createContext(null);
export const MapStackContext = createContext('');

/** `{centre, bbox, zoom, heading, metresPerDp}`, with the zoom counted in tiles of 256 dp. */
export const useMapView = () => useContext(MapViewContext);

export const useMapTaps = () => useContext(MapTapsContext);

/** A React key for lines and circles. It changes when they must mount anew to stay on top. */
export const useStackKey = () => useContext(MapStackContext);

export const useMaps = () => useServices().device.maps;
