// Each tab keeps its own sign-in, so two tabs can be two people. A new tab starts as the latest.
const KEY = 'sign-in';

export const readSecret = async () => {
  const value = sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY);
  if (value) sessionStorage.setItem(KEY, value);
  return value;
};

export const saveSecret = async (value) => {
  sessionStorage.setItem(KEY, value);
  localStorage.setItem(KEY, value);
};

export const forgetSecret = async () => {
  if (localStorage.getItem(KEY) === sessionStorage.getItem(KEY)) localStorage.removeItem(KEY);
  sessionStorage.setItem(KEY, '');
};
