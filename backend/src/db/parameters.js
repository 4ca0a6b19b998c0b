/** Lists and objects are stored as JSON on both databases. */
export const encodeJson = (value) =>
  value !== null && typeof value === 'object' && !ArrayBuffer.isView(value)
    ? JSON.stringify(value)
    : value;
