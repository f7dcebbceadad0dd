import common from './common.json' with { type: 'json' };
import companion from './companion.json' with { type: 'json' };
import highlights from './highlights.json' with { type: 'json' };
import legend from './legend.json' with { type: 'json' };
import map from './map.json' with { type: 'json' };
import planner from './planner.json' with { type: 'json' };
import position from './position.json' with { type: 'json' };
import recording from './recording.json' with { type: 'json' };
import search from './search.json' with { type: 'json' };
import settings from './settings.json' with { type: 'json' };
import store from './store.json' with { type: 'json' };
import tours from './tours.json' with { type: 'json' };

export const de = {
  common,
  companion,
  highlights,
  legend,
  map,
  planner,
  position,
  recording,
  search,
  settings,
  store,
  tours,
};
