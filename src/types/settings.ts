export type DistanceUnit = 'km' | 'mi';

export type CalendarPeriodKind = 'week' | 'month' | 'year';

/** Colours are `#RRGGBB`; `bgOpacity` is 0 to 1. */
export type BlockStyle = { textColor: string; bgColor: string; bgOpacity: number };

export type Settings = {
  unit: DistanceUnit;
  defaultPeriod: CalendarPeriodKind;
  defaultStyle: BlockStyle;
  hideRouteEndsOnCards: boolean;
  hideRouteEndsOnReports: boolean;
  showMapBackgrounds: boolean;
};

export type LocalePreferences = {
  /** 0 is Sunday. */
  weekStartsOn: 0 | 1 | 2 | 3 | 4 | 5 | 6;
  uses24HourClock: boolean;
  initialUnit: DistanceUnit;
};
