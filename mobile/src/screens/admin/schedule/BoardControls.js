// Above the board: which days it shows, and whom.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSpan } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Chip from '../../../components/forms/Chip';
import Choices from '../../../components/forms/Choices';
import SearchBox from '../../../components/forms/SearchBox';
import Select from '../../../components/forms/Select';
import PeriodStepper from '../../../components/schedule/PeriodStepper';
import { useBoardChoices, useStandingCounts } from '../../../hooks/useSchedule';
import { useSession } from '../../../hooks/useSession';
import { optionsOf, SERVICE_OPTIONS } from '../../../utils/options';
import { roomFor } from '../../../utils/textSize';
import FreeBetweenDialog from './FreeBetweenDialog';
import GoToDateDialog from './GoToDateDialog';

const VIEWS = optionsOf(['day', 'week']);
const STANDINGS = optionsOf(['working', 'free']);

const BoardControls = ({ board: { date, today, period, filters, isFiltered, actions }, wide }) => {
  const { timeZone } = useSession();
  const { languages = [], credentialTypes = [] } = useBoardChoices().data ?? {};
  const counts = useStandingCounts().data;
  const [dialog, setDialog] = useState(null);
  const [unfolded, setUnfolded] = useState(isFiltered);
  const [clearings, setClearings] = useState(0);
  const onClose = () => setDialog(null);
  const { freeFrom: start, freeTo: end } = filters;

  const select = (name, label, options) => (
    <Select
      compact
      {...{ label, options }}
      any="Any"
      value={filters[name]}
      onChange={(value) => actions.filter({ [name]: value })}
    />
  );

  return (
    <Stack gap="sm">
      <Row wrap spread>
        <Row wrap gap="md">
          {wide && (
            <Choices
              hideLabel
              label="View"
              options={VIEWS}
              value={period.days === 1 ? 'day' : 'week'}
              onChange={(view) => actions.show({ view })}
            />
          )}
          <PeriodStepper
            {...period}
            today={today}
            onChange={(to) => actions.show({ date: to })}
            onPickDate={() => setDialog('date')}
          />
        </Row>
        <Row wrap style={styles.shrink}>
          {STANDINGS.map(({ value, label }) => (
            <Chip
              key={value}
              role="checkbox"
              label={counts ? `${label} now: ${counts[value]}` : `${label} now`}
              chosen={filters.rightNow === value}
              onPress={() =>
                actions.filter({ rightNow: filters.rightNow === value ? null : value })
              }
            />
          ))}
          {!wide && (
            <Chip
              label="Filters"
              aria-expanded={unfolded}
              emoji={unfolded ? '▴' : '▾'}
              onPress={() => setUnfolded(!unfolded)}
            />
          )}
        </Row>
      </Row>
      {(wide || unfolded) && (
        <Row wrap>
          <View style={wide ? styles.search : styles.wholeRow}>
            <SearchBox
              key={clearings}
              label="Find a provider"
              initial={filters.search}
              onSearch={(search) => actions.filter({ search })}
            />
          </View>
          {select('serviceType', 'Service', SERVICE_OPTIONS)}
          {select('language', 'Language', languages)}
          {select('credentialType', 'Credential', credentialTypes)}
          <Chip
            emoji="▾"
            label={start ? `Free: ${formatSpan({ start, end }, timeZone)}` : 'Free between'}
            onPress={() => setDialog('free')}
          />
          {isFiltered && (
            <Button
              variant="plain"
              label="Clear filters"
              onPress={() => {
                actions.clearFilters();
                setClearings(clearings + 1);
              }}
            />
          )}
        </Row>
      )}
      {dialog === 'date' && <GoToDateDialog {...{ date, onClose }} onGo={actions.show} />}
      {dialog === 'free' && (
        <FreeBetweenDialog
          {...{ date, filters, onClose }}
          onApply={(range, day) => {
            actions.filter(range);
            if (day) actions.show({ date: day });
          }}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  search: { width: roomFor(216) },
  wholeRow: { width: '100%' },
});

export default BoardControls;
