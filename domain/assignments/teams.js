/** Whether a job is longer than the agency lets one person work alone. */
export const needsTeam = (minutes, { teamAfterMinutes }) =>
  teamAfterMinutes != null && minutes > teamAfterMinutes;
