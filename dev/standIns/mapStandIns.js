// Plays react-native-maps in Jest. It draws nothing: it keeps a camera and a list of what is
// mounted, and reports touches as the platform does.
import { toCoordinate, toPosition } from '@radblatt/app/src/components/map/coordinates.js';
import { regionAround, viewOf } from '@radblatt/app/src/components/map/viewport.js';
import { useEffect, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { Dimensions, View } from 'react-native';
import { becomeReady } from './map/becomeReady.js';
import { describeFeatures, MountedMapContext, useFeature } from './map/mountedFeatures.js';
import { pressMarker, touchAt } from './map/touches.js';

function createCamera(os, map) {
  const size = Dimensions.get('window');
  let state = null;

  function moveTo(change) {
    state = { ...state, ...change };
    const turn = (state.heading * Math.PI) / 180;
    const [cos, sin] = [Math.abs(Math.cos(turn)), Math.abs(Math.sin(turn))];
    const turnedSize = {
      width: size.width * cos + size.height * sin,
      height: size.width * sin + size.height * cos,
    };
    const target = { position: state.centre, zoom: state.zoom };
    return map.props.onRegionChangeComplete(regionAround(target, turnedSize));
  }

  const setCamera = ({ center, heading = state.heading, zoom }) =>
    moveTo({
      centre: center ? toPosition(center) : state.centre,
      heading,
      ...(os === 'android' && zoom && { zoom }),
    });

  return {
    moveTo,
    read: () => state,
    handle: {
      setCamera,
      animateCamera: setCamera,
      animateToRegion: region =>
        moveTo({ centre: toPosition(region), zoom: viewOf(region, size).zoom, heading: 0 }),
      getCamera: async () => ({
        center: toCoordinate(state.centre),
        heading: state.heading,
        ...(os === 'android' && { zoom: state.zoom }),
      }),
    },
  };
}

const featureOfKind = (kind, { isLabelled = false } = {}) =>
  function Feature(props) {
    useFeature(kind, props);
    return (
      <View testID={props.testID} aria-label={isLabelled ? props.accessibilityLabel : undefined}>
        {props.children}
      </View>
    );
  };

export function createMapStandIns({ os }) {
  const mountedMaps = [];
  const topMap = () => mountedMaps.at(-1);

  function createMap() {
    const map = { features: new Set(), update: props => (map.props = props) };
    return Object.assign(map, { camera: createCamera(os, map) });
  }

  function MapView({ ref, ...props }) {
    const [map] = useState(createMap);
    useLayoutEffect(() => void map.update(props));
    useImperativeHandle(ref, () => map.camera.handle, [map]);
    useEffect(() => {
      mountedMaps.push(map);
      becomeReady(map.camera.handle, map.props);
      return () => mountedMaps.splice(mountedMaps.indexOf(map), 1);
    }, [map]);

    return (
      <View testID={props.testID}>
        <MountedMapContext value={map}>{props.children}</MountedMapContext>
      </View>
    );
  }

  function findPin(label) {
    const pin = [...topMap().features].find(({ props }) => props.accessibilityLabel === label);
    if (!pin) throw new Error(`The map has no pin labelled "${label}"`);
    return pin.props;
  }

  return {
    libraries: {
      maps: {
        MapView,
        Circle: featureOfKind('circle'),
        Marker: featureOfKind('pin', { isLabelled: os === 'android' }),
        Polyline: featureOfKind('line'),
        UrlTile: featureOfKind('tiles'),
      },
    },
    controls: {
      map: {
        ...describeFeatures(topMap),
        camera: () => topMap().camera.read(),
        press: position => topMap().props.onPress(touchAt(position)),
        longPress: position => topMap().props.onLongPress(touchAt(position)),
        pressPin(label) {
          const pin = findPin(label);
          const { props } = topMap();
          pressMarker(pin, props);
          // MapKit's own tap recogniser reports the same touch again.
          if (os === 'ios') props.onPress(touchAt(toPosition(pin.coordinate)));
        },
        dragPin: (label, position) => findPin(label).onDragEnd(touchAt(position)),
        panTo(centre, zoom = topMap().camera.read().zoom) {
          topMap().props.onPanDrag();
          return topMap().camera.moveTo({ centre, zoom });
        },
      },
    },
  };
}
