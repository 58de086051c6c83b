// swissgrid publishes no types. These cover the part that the app calls.
declare module 'swissgrid' {
  /** swisstopo's approximate formulas, which are accurate to a few metres. */
  export const fast: {
    /** Converts LV95 metres to WGS 84 degrees. */
    unproject(point: [easting: number, northing: number]): [lon: number, lat: number];
  };
}
