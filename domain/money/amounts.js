import Big from 'big.js';

/** An exact amount as text, with at least two decimals. */
export const formatAmount = (amount) => {
  const exact = Big(amount);
  return exact.round(2).eq(exact) ? exact.toFixed(2) : exact.toFixed();
};

export const formatMoney = (amount, currency) =>
  `${currency} ${formatAmount(amount).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
