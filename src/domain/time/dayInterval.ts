/** Minutes of the day. Includes `startMin` and excludes `endMin`. */
export interface DayInterval {
  startMin: number;
  endMin: number;
}
