const STEPS_BETWEEN_REPORTS = 100_000;

/**
 * How much effort is left. Work is counted in steps of roughly a nanosecond, so the same `work`
 * always gives the same plan. `report(share)` hears of progress, and may return a larger share:
 * a caller with a clock hurries the planner that way, and 1 ends it with the best plan so far.
 */
export class Budget {
  constructor(work, report) {
    this.work = work;
    this.report = report;
    this.steps = 0;
    this.nextReport = 0;
    /** The share spent, from 0 to 1. */
    this.used = 0;
  }

  spend(steps) {
    this.steps += steps;
    if (this.steps < this.nextReport) return;
    this.nextReport = this.steps + STEPS_BETWEEN_REPORTS;
    const share = Math.min(1, this.steps / this.work);
    this.used = Math.min(1, Math.max(this.used, share, this.report?.(share) ?? 0));
  }

  /** Returns a function that tells how far along a step is that must end at the share `until`. */
  phase(until) {
    const from = this.used;
    return () => (this.used >= until ? 1 : (this.used - from) / (until - from));
  }
}
