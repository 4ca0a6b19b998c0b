import { Problem } from '#domain/problems.js';
import { refuseRow } from '#domain/spreadsheets/rowReading.js';

/**
 * Returns a function that gives a row's place through `locate(values)`, or gives the row a problem on
 * `field`. `known` keeps the answers, so that each different address is looked up once.
 */
export const placeFinder = (field, known, locate) => {
  const orRefusal = (error) => (error instanceof Problem ? error : Promise.reject(error));
  return async (row) => {
    const { values, outcome, problems } = row;
    const isUnsound = problems.some((problem) => [field, 'lat', 'lng'].includes(problem.field));
    if (!values[field] || outcome === 'left-out' || isUnsound) return undefined;
    const key = `${values.lat} ${values.lng} ${values[field]}`;
    if (!known.has(key)) known.set(key, await locate(values).catch(orRefusal));
    const place = known.get(key);
    if (!(place instanceof Problem)) return place;
    refuseRow(row, field, `${place.fields[field]}: end it with the town and state, or a postcode`);
    return undefined;
  };
};
