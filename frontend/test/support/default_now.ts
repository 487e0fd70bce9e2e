/** The time at which screen and end-to-end tests start: a Thursday, after the launch gift. */
export const DEFAULT_NOW = '2027-01-14T10:00:00-05:00'
