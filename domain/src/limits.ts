export const LENGTH_DAYS_OPTIONS = [1, 3, 7, 14] as const;
export const GOAL_TIERS = [5_000, 8_000, 10_000, 12_000] as const;

export const GROUP_BUY_IN_CENTS = { min: 500, max: 50_000 } as const;
export const SOLO_STAKE_CENTS = { min: 100, max: 100_000 } as const;
export const SOLO_GOAL_STEPS = { min: 1_000, max: 50_000 } as const;
export const DISPLAY_NAME_LENGTH = { min: 2, max: 30 } as const;

/** A group challenge starts 1 to this many calendar days after the host's today. */
export const MAX_START_OFFSET_DAYS = 14;

export const FEE_BPS_BY_TYPE = { accountability: 1_000, race: 500, solo: 0 } as const;
export const MIN_PARTICIPANT_COUNT_BY_TYPE = { accountability: 2, race: 2, solo: 1 } as const;
export const MAX_PARTICIPANT_COUNT = 10_000;
export const MAX_UNSETTLED_ENTRY_COUNT = 30;

/** Below this participant count, the number of short entries could identify a person. */
export const MIN_PARTICIPANT_COUNT_FOR_ESTIMATE = 5;

export const MAX_DAILY_STEPS = 100_000;
/** An accepted race day above this total raises an operator flag. */
export const RACE_REVIEW_STEPS = 50_000;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;
export const SIGN_IN_CODE_INTERVAL_SECONDS = 30;
