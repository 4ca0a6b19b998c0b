/** Keeps the `count` best of what is added, in order, without sorting the rest. Ties go to the earlier. */
export const shortlist = (count, compare) => {
  const items = [];
  const wouldKeep = (item) => items.length < count || compare(item, items[count - 1]) < 0;
  const add = (item) => {
    if (!wouldKeep(item)) return;
    let [low, high] = [0, items.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compare(item, items[middle]) < 0) high = middle;
      else low = middle + 1;
    }
    items.splice(low, 0, item);
    if (items.length > count) items.pop();
  };
  return { items, wouldKeep, add };
};
