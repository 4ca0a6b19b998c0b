// A job's lines, with a tick box that puts it on an invoice or bill. Children go underneath.
import Card from '../common/Card';
import Toggle from '../forms/Toggle';
import LineDetails from './LineDetails';

const JobChoice = ({ lines, timeZone, chosen, onChange, children }) => (
  <Card>
    <Toggle
      variant="label"
      label={`Include ${lines[0].job.reference}`}
      value={chosen}
      onChange={onChange}
    />
    {lines.map((line) => (
      <LineDetails key={line.kind} {...{ line, timeZone }} />
    ))}
    {children}
  </Card>
);

export default JobChoice;
