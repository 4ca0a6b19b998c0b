// How close a stored point is to the door.

export const PRECISION_LABELS = {
  exact: 'Exact pin',
  street: 'Street-level match, which may not be the entrance',
  postcode: 'Centre of the postcode, often about 2 km from the door',
  town: 'Centre of the town, which can be several km from the door',
};

/** Whether the point only stands for a district, so that nobody should be led right to it. */
export const isRough = (precision) => precision === 'postcode' || precision === 'town';
