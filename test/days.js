// Tuesday, 4 Shevat 5787: chapters 23–28 by month and 51–72 by week.
export const DEFAULT_NOW = '2027-01-12T10:00:00+02:00';
export const TODAY = 739993;
