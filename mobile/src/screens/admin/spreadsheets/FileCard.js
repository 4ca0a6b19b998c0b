// The file, and what has to be said of it as a whole: which sheet, and how its dates are written.
import { inWords } from '#domain/spreadsheets/dates.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import Choices from '../../../components/forms/Choices';
import Select from '../../../components/forms/Select';

const DateQuestion = ({ question: { line, value, readings }, answer, onAnswer }) => (
  <Choices
    label={`Which date is "${value}", on line ${line}?`}
    hint="Your answer is used for every date in the file."
    required
    options={Object.entries(readings).map(([order, date]) => ({
      value: order,
      label: inWords(date),
    }))}
    value={answer}
    onChange={onAnswer}
  />
);

const FileCard = ({ name, preview, options, onChange, onChoose }) => {
  const { sheet, sheets, dateQuestion, dateOrder, notices } = preview;
  return (
    <Card
      emoji="📄"
      title={name}
      aside={<Button small variant="outline" label="Choose another file" onPress={onChoose} />}
    >
      {sheets.length > 1 && (
        <Select
          label="Sheet"
          hint={`One sheet is imported at a time. This workbook has ${sheets.length}.`}
          options={sheets.map((each) => ({ value: each, label: each }))}
          value={options.sheet ?? sheet}
          onChange={(next) => onChange({ sheet: next, mapping: {}, headerLine: undefined })}
        />
      )}
      {dateQuestion && (
        <DateQuestion
          question={dateQuestion}
          answer={options.dateOrder}
          onAnswer={(next) => onChange({ dateOrder: next })}
        />
      )}
      {!dateQuestion && dateOrder && (
        <Notice message={`Dates are read with the ${dateOrder.replace('-', ' ')}.`} />
      )}
      {notices.map((message) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
    </Card>
  );
};

export default FileCard;
