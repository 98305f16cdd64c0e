export interface PlotPoint {
  atMs: number;
  /** NaN interrupts the line. */
  value: number;
}

export interface PlotSeries {
  /** The printed label, or else the 1-based column. */
  label: string | number;
  points: PlotPoint[];
}
