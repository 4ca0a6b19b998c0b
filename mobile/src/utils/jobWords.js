// How jobs and offers read on screen.
import { MODE_LABELS } from '#domain/assignments/kinds.js';
import { formatMoney } from '#domain/money/amounts.js';
import { labelOf } from './options';

const SERVICE_EMOJI = {
  interpreting: '🗣️',
  translation: '📄',
  'co-navigation': '🦯',
  'note-taking': '📝',
};
const MODE_EMOJI = { video: '🎥', phone: '📞' };

export const emojiOfJob = ({ mode, serviceType }) =>
  MODE_EMOJI[mode] ?? SERVICE_EMOJI[serviceType] ?? '📋';

export const hourly = (rate, currency) => rate && `${formatMoney(rate, currency)} an hour`;

export const workOf = ({ serviceType, languagePair }) =>
  [labelOf(serviceType), languagePair].filter(Boolean).join(' · ');

export const placeOf = ({ mode, address }) => (MODE_EMOJI[mode] ? MODE_LABELS[mode] : address);

export const seatOf = ({ seat, seatLabel }) => seatLabel ?? `Seat ${seat}`;

export const teamFill = ({ filled, size }) => `${filled} of ${size} filled`;
