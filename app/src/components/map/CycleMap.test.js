import { act } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { installRegion } from '../../../test/regions.js';
import { renderPiece } from '../../../test/renderApp.js';
import { colors } from '../../theme/index.js';
import { CycleMap } from './CycleMap.js';
import { MapLine } from './MapLine.js';
import { MapPin } from './MapPin.js';

const KEMPTEN = [10.3, 47.7];
const GEOMETRY = [47.7, 47.71, 47.72, 47.73].map(lat => [10.3, lat]);

const renderMap = props => renderPiece(<CycleMap initialView={{ position: KEMPTEN }} {...props} />);

test('nothing is drawn across a gap in a line', async () => {
  const line = <MapLine geometry={GEOMETRY} segmentStarts={[0, 2]} colour={colors.accent} />;
  const { controls } = await renderMap({ children: line });
  expect(controls.map.lines().map(({ positions }) => positions)).toEqual([
    GEOMETRY.slice(0, 2),
    GEOMETRY.slice(2),
  ]);
});

test('a line mounts anew above later tiles on iOS, and is left to its zIndex on Android', async () => {
  const app = await renderMap({ children: <MapLine geometry={GEOMETRY} colour={colors.accent} /> });
  await act(() => installRegion(app));
  expect(app.controls.map.mountOrder().at(-1)).toBe(Platform.OS === 'ios' ? 'line' : 'tiles');
});

test('Apple’s own map stays covered offline, and Google’s needs no cover', async () => {
  const { controls } = await renderMap();
  await act(() => controls.network.setOnline(false));
  const covers = controls.map.tileLayers().filter(layer => layer.shouldReplaceMapContent);
  expect(covers).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('a tap on a pin does not also reach the map', async () => {
  const onPress = jest.fn();
  const pin = <MapPin position={KEMPTEN} label="Café" onPress={() => {}} />;
  const { controls } = await renderMap({ onPress, children: pin });
  controls.map.pressPin('Café');
  expect(onPress).not.toHaveBeenCalled();
});

test('a pin that takes no taps passes each on to the map once', async () => {
  const onPress = jest.fn();
  const pin = <MapPin position={KEMPTEN} label="Kempten" />;
  const { controls } = await renderMap({ onPress, children: pin });
  controls.map.pressPin('Kempten');
  expect(onPress.mock.calls).toEqual([[KEMPTEN]]);
});

test('turning the map keeps its zoom', async () => {
  const [ref, onViewChange] = [createRef(), jest.fn()];
  await renderMap({ ref, onViewChange });
  await act(async () => ref.current.follow({ heading: 60 }));
  expect(onViewChange.mock.lastCall[0]).toMatchObject({ heading: 60, zoom: 13 });
});

test('following the rider from far out zooms in to the cycle map', async () => {
  const ref = createRef();
  const { controls } = await renderMap({ ref, initialView: { position: KEMPTEN, zoom: 6 } });
  await act(async () => ref.current.follow({ position: KEMPTEN }));
  expect(controls.map.camera().zoom).toBe(13);
});
