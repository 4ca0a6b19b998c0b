// Exact decimals, held as text. A line's amount is never rounded; a total is rounded once.
import Big from 'big.js';

/** An exact amount as text, with at least two decimals. */
export const formatAmount = (amount) => {
  const exact = Big(amount);
  return exact.round(2).eq(exact) ? exact.toFixed(2) : exact.toFixed();
};

/** "1,250.00" */
export const formatFigure = (amount) => formatAmount(amount).replace(/\B(?=(\d{3})+\.)/g, ',');

export const formatMoney = (amount, currency) => `${currency} ${formatFigure(amount)}`;

export const amountOf = (quantity, unitPrice) => formatAmount(Big(quantity).times(unitPrice));

export const totalOf = (lines) =>
  lines.reduce((sum, { amount }) => sum.plus(amount), Big(0)).toFixed(2, Big.roundHalfUp);
