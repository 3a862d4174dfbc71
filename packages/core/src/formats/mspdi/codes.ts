/** The numbers that MS Project's XML schema gives to things. */
import type { LinkType } from '../../model/schemas';

/** By the `Type` of a `PredecessorLink`. */
export const LINK_TYPE_CODES: readonly LinkType[] = ['FF', 'FS', 'SF', 'SS'];

/** A `DurationFormat` or `LagFormat`. */
export const IN_DAYS = 7;

/** A `ConstraintType`. */
export const START_NO_EARLIER_THAN = 4;

export const MINUTES_PER_DAY = 480;

/** A `LinkLag` is in tenths of a minute. */
export const LAG_UNITS_PER_MINUTE = 10;
