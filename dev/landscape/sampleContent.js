/** What an editor would write for the sample landscape: its regions, and a tour in each. */
import { spotOf, toPosition } from './plan.js';

function region(id, name, [west, south, east, north], productId = null) {
  const bbox = [...toPosition([west, south]), ...toPosition([east, north])];
  return { id, name, country: 'DE', bbox, freeOffer: productId === null, productId };
}

export const SAMPLE_REGIONS = [
  region('de-speichenfurt', 'Speichenfurter Land', [-5.6, -5.6, 5.8, 5.6]),
  region('de-felgensee', 'Felgensee', [-5, -11, 5, -2.6]),
  region('de-tandem', 'Tandemer Höhen', [-5, 3, 5, 11]),
  region('de-kettingen', 'Kettinger Land', [-14, -11, -4, 0.5]),
  region('de-rueckenwinden', 'Rückenwinder Wald', [-14, -0.5, -4, 11]),
  region('de-freilauf', 'Freilauftal', [4, -1.2, 14, 11], 'region.de_freilauf'),
  region('de-kurbelstein', 'Kurbelsteiner Alb', [4, -11, 14, 0.5], 'region.de_kurbelstein'),
];

const stopsAt = (...towns) => towns.map(name => ({ name, position: toPosition(spotOf(name)) }));

export const SAMPLE_TOURS = {
  'de-speichenfurt/klingelberg': {
    name: 'Über den Klingelberg',
    description: {
      de: 'Vom Marktplatz das Sattelbachtal hinauf, über die Höhe nach Klingelberg und an der Radel zurück.',
      en: 'From the market square up the Sattelbach valley, over the top to Klingelberg and back along the Radel.',
    },
    stops: stopsAt('Speichenfurt', 'Sattelbach', 'Klingelberg', 'Nabenhausen', 'Speichenfurt'),
  },
  'de-felgensee/badetour': {
    name: 'Badetour am Felgensee',
    description: {
      de: 'Eine kurze Runde für heiße Tage, mit dem Strandbad bei Dynamoos auf halbem Weg.',
      en: 'A short loop for hot days, with the lido near Dynamoos along the way.',
    },
    stops: stopsAt('Ventilen', 'Pumpenweiler', 'Dynamoos', 'Ventilen'),
  },
  'de-tandem/hoehenrunde': {
    name: 'Tandemer Höhenrunde',
    description: {
      de: 'Am Bach entlang nach Sankt Tandem und über die Hügel zurück.',
      en: 'Along the stream to Sankt Tandem, and back over the hills.',
    },
    stops: stopsAt('Sattelbach', 'Sankt Tandem', 'Klingelberg', 'Sattelbach'),
  },
  'de-kettingen/gabelbachtal': {
    name: 'Ins Gabelbachtal',
    description: {
      de: 'Von Kettingen über die Radel und sanft bergauf nach Gabelfingen.',
      en: 'From Kettingen across the Radel and gently uphill to Gabelfingen.',
    },
    stops: stopsAt('Kettingen', 'Schlauchingen', 'Gabelfingen'),
  },
  'de-rueckenwinden/lenkerhoehe': {
    name: 'Drei Dörfer an der Lenkerhöhe',
    description: {
      de: 'Eine hügelige Runde durch Wald und Weiler, mit Einkehr in Rückenwinden.',
      en: 'A hilly loop through woods and hamlets, with an inn at Rückenwinden.',
    },
    stops: stopsAt('Flickenrode', 'Gepäckhofen', 'Rückenwinden', 'Flickenrode'),
  },
  'de-freilauf/kurtour': {
    name: 'Zur Kur nach Bad Freilauf',
    description: {
      de: 'Von Bahnhof zu Bahnhof, mit einer Pause im Stadtcafé von Bad Freilauf.',
      en: 'From station to station, with a break at the café in Bad Freilauf.',
    },
    stops: stopsAt('Nabenhausen', 'Bad Freilauf', 'Ritzelried'),
  },
  'de-kurbelstein/burgtour': {
    name: 'Unter der Burg Kurbelstein',
    description: {
      de: 'Das Tal der Kurbel hinauf, an der Burg vorbei bis Bremsheim.',
      en: 'Up the valley of the Kurbel, past the castle to Bremsheim.',
    },
    stops: stopsAt('Nabenhausen', 'Kurbelstein', 'Bremsheim'),
  },
};
