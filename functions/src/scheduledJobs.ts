import { processChallenges } from './challenges/processChallenges';
import { processEntries } from './payments/processEntries';
import { resumeDeletions } from './users/resumeDeletions';

/** Each job resolves to the number of items that it processed. */
export const scheduledJobs = { processChallenges, processEntries, resumeDeletions };
