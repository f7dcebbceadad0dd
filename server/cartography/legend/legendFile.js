/** Where the app finds the legend: for each section, the picture of each entry as a data URL. */
export const LEGEND_FILE = new URL(
  '../../../app/src/screens/Legend/pictures.json',
  import.meta.url,
);
