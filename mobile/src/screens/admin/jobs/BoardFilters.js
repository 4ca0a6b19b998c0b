// Which days the assignments board shows.
import { addDays } from '#domain/time/calendar.js';
import Columns from '../../../components/common/Columns';
import Row from '../../../components/common/Row';
import Select from '../../../components/forms/Select';
import WhenBox from '../../../components/forms/WhenBox';
import { optionsFrom } from '../../../utils/options';

const PERIODS = optionsFrom({
  upcoming: 'Upcoming',
  today: 'Today',
  tomorrow: 'Tomorrow',
  week: 'Next 7 days',
  past: 'Past',
  all: 'Any date',
  dates: 'Between dates',
});

export const periodOf = ({ period, from, to, seriesId }) =>
  period ?? (from || to ? 'dates' : seriesId ? 'all' : 'upcoming');

/** The API's filters for the board's `period`. */
export const daysOf = (params, today) => {
  const days = (first, last) => ({ from: addDays(today, first), to: addDays(today, last) });
  return {
    upcoming: { when: 'upcoming' },
    today: days(0, 0),
    tomorrow: days(1, 1),
    week: days(0, 6),
    past: { when: 'past' },
    dates: { from: params.from, to: params.to },
  }[periodOf(params)];
};

const BoardFilters = ({ params, onChange, children }) => (
  <>
    <Row wrap>
      <Select
        compact
        label="When"
        options={PERIODS}
        value={periodOf(params)}
        onChange={(period) => onChange({ period })}
      />
      {children}
    </Row>
    {periodOf(params) === 'dates' && (
      <Columns min={136} gap="sm">
        <WhenBox
          label="From"
          value={params.from}
          onChange={(from) => onChange({ from, period: 'dates' })}
        />
        <WhenBox
          label="To"
          value={params.to}
          onChange={(to) => onChange({ to, period: 'dates' })}
        />
      </Columns>
    )}
  </>
);

export default BoardFilters;
