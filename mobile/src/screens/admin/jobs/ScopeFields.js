// Whether an edit or a cancellation also reaches later dates and the rest of the team.
import Choices from '../../../components/forms/Choices';
import Field from '../../../components/forms/Field';
import Toggle from '../../../components/forms/Toggle';

export const DATES_OPTIONS = [
  { value: 'this', label: 'This date' },
  { value: 'later', label: 'This and later dates' },
];

const ScopeFields = ({ form, job }) => (
  <>
    {job.seriesId && (
      <Field form={form} name="dates" as={Choices} label="Applies to" options={DATES_OPTIONS} />
    )}
    {job.team?.size > 1 && (
      <Field form={form} name="wholeTeam" as={Toggle} label="Every seat of the team" />
    )}
  </>
);

export default ScopeFields;
