// The assignments board: jobs by status and date. Its filters are its route's parameters.
import { useState } from 'react';
import { STATUSES } from '#domain/assignments/states.js';
import { COUNT_CAP } from '#domain/fields.js';
import { pick } from '#domain/records.js';
import { cappedCount } from '#domain/words.js';
import JobCard from '../../../components/cards/JobCard';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import FilterTabs from '../../../components/common/FilterTabs';
import PagedList from '../../../components/common/PagedList';
import SplitView from '../../../components/common/SplitView';
import Chip from '../../../components/forms/Chip';
import SearchBox from '../../../components/forms/SearchBox';
import { useAssignmentCounts, useAssignments } from '../../../hooks/useAssignments';
import { useToday } from '../../../hooks/useNow';
import { useSelection } from '../../../hooks/useSelection';
import { useSession } from '../../../hooks/useSession';
import { optionsOf } from '../../../utils/options';
import Slot from '../../common/Slot';
import AdminJob from './AdminJob';
import BoardFilters, { daysOf, periodOf } from './BoardFilters';

const NARROWINGS = { providerId: 'One provider', clientId: 'One client', seriesId: 'One series' };

const statusTabs = (byStatus, atMost) => [
  {
    value: 'all',
    label: 'All',
    count: cappedCount(
      byStatus && Object.values(byStatus).reduce((sum, count) => sum + count),
      atMost,
    ),
  },
  ...optionsOf(STATUSES).map((tab) => ({
    ...tab,
    count: cappedCount(byStatus?.[tab.value], atMost),
  })),
];

const AssignmentsScreen = ({ navigation, route: { params = {} } }) => {
  const { timeZone } = useSession();
  const selection = useSelection('Assignment');
  // Searches can name a consumer, so they stay out of the address bar.
  const [search, setSearch] = useState('');
  const scope = { ...daysOf(params, useToday()), ...pick(params, Object.keys(NARROWINGS)), search };
  const filters = { ...scope, status: params.status };
  const jobs = useAssignments(filters);
  // Days with no first one reach back through the whole history.
  const atMost = scope.from || scope.when === 'upcoming' ? undefined : COUNT_CAP;
  const counts = useAssignmentCounts({ ...scope, atMost }).data;
  const create = () => navigation.navigate('AssignmentEditor', pick(params, ['clientId']));

  const header = (
    <>
      <SearchBox label="Search jobs" onSearch={setSearch}>
        <Button emoji="＋" label="New" aria-label="New assignment" onPress={create} />
      </SearchBox>
      <BoardFilters params={params} onChange={navigation.setParams}>
        {Object.entries(NARROWINGS)
          .filter(([name]) => params[name])
          .map(([name, label]) => (
            <Chip
              key={name}
              emoji="✕"
              label={label}
              aria-label={`${label}: remove this filter`}
              onPress={() => navigation.setParams({ [name]: undefined })}
            />
          ))}
        <Slot name="listTools" list="assignments" filters={filters} />
      </BoardFilters>
      <FilterTabs
        label="Status"
        tabs={statusTabs(counts?.byStatus, atMost)}
        value={params.status ?? 'all'}
        onChange={(status) =>
          navigation.setParams({ status: status === 'all' ? undefined : status })
        }
      />
    </>
  );

  return (
    <SplitView
      selection={selection}
      detail={(id) => <AdminJob id={id} />}
      emoji="📋"
      prompt="Choose a job to see it here"
    >
      <PagedList
        list={jobs}
        header={header}
        renderItem={(job) => (
          <JobCard
            {...{ job, timeZone }}
            selected={job.id === selection.selectedId}
            onPress={() => selection.open(job.id)}
          />
        )}
        empty={
          counts?.agencyHasAssignments === false ? (
            <EmptyState
              emoji="📋"
              title="No assignments yet"
              message="Press New to enter a job, or import a spreadsheet."
            />
          ) : (
            <EmptyState
              emoji="🔍"
              title="No jobs match"
              message="Try other dates, or another status."
            >
              {(periodOf(params) !== 'all' || Boolean(params.status)) && (
                <Button
                  variant="outline"
                  label="Look in all jobs"
                  onPress={() => navigation.setParams({ period: 'all', status: undefined })}
                />
              )}
            </EmptyState>
          )
        }
      />
    </SplitView>
  );
};

export default AssignmentsScreen;
