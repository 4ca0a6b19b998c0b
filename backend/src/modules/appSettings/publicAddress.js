/** Where the outside world finds `path`, or null when the operator has not said. */
export const publicAddress = ({ publicUrl }, path) =>
  publicUrl ? publicUrl.replace(/\/+$/, '') + path : null;
