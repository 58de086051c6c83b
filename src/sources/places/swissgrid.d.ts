// swissgrid publishes no types. These cover the part that the project calls.
declare module 'swissgrid' {
  /** swisstopo's approximate formulas, which are accurate to a few metres. */
  export const fast: {
    /** Converts WGS 84 degrees to LV95 metres. */
    project(point: [lon: number, lat: number]): [easting: number, northing: number];
    /** Converts LV95 metres to WGS 84 degrees. */
    unproject(point: [easting: number, northing: number]): [lon: number, lat: number];
  };
}
