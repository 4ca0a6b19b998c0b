// The plan to beat: each job in the order it was booked, to the nearest suitable provider who is free.
import { Draft, NONE } from './draft.js';

const nearestFree = (draft, seat) => {
  const { optionsOfSeat, shiftOf, outward, penalty } = draft.model;
  let nearest = NONE;
  let lowest = Infinity;
  for (const option of optionsOfSeat[seat]) {
    const cost = outward[option] + penalty[option];
    if (cost >= lowest || draft.blockerOf(seat, shiftOf[option]) !== NONE) continue;
    nearest = option;
    lowest = cost;
  }
  return nearest;
};

export const firstCome = (model) => {
  const draft = new Draft(model);
  model.jobSeats.forEach((seats, job) => {
    for (const seat of seats) {
      const option = nearestFree(draft, seat);
      if (option !== NONE) draft.add(option);
    }
    if (!draft.isFilled(job)) draft.removeJob(job);
  });
  draft.commit();
  return draft;
};
