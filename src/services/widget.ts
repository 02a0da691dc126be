/** The daily pick's home-screen widget. It fetches and caches the pick by itself. */
export interface Widget {
  update(settings: {familyMode: boolean}): Promise<void>;
}
