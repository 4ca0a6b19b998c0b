// Choices that several forms and filters offer, as `{value, label}`.
import { SERVICE_TYPES } from '#domain/assignments/kinds.js';
import { languagesOf } from '#domain/languages/languages.js';
import { WEEKDAY_NAMES } from '#domain/time/format.js';
import { sentenceCase } from '#domain/words.js';

export const labelOf = (value) => sentenceCase(value.replaceAll('_', ' '));

export const optionsOf = (values) => values.map((value) => ({ value, label: labelOf(value) }));

export const optionsFrom = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

export const SERVICE_OPTIONS = optionsOf(SERVICE_TYPES);

export const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((name, value) => ({
  value,
  label: name.slice(0, 3),
  name,
}));

export const languageOptions = (agency) =>
  languagesOf(agency).map(({ code, name, aliases }) => ({
    value: code,
    label: name,
    keywords: aliases.join(' '),
  }));
