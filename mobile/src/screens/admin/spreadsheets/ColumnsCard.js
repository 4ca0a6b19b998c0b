// Which column is read as what, and one value for every row where the file has no such column.
import { useState } from 'react';
import { labelOf, SHEETS } from '#domain/spreadsheets/columns.js';
import { countOf, joinWords } from '#domain/words.js';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import Disclosure from '../../../components/common/Disclosure';
import Notice from '../../../components/common/Notice';
import Text from '../../../components/common/Text';
import Select from '../../../components/forms/Select';
import FillBox from './FillBox';

const nameOf = ({ letter, heading }) => heading || `Column ${letter}`;

const without = (record, isDropped) =>
  Object.fromEntries(Object.entries(record).filter((entry) => !isDropped(...entry)));

const HeaderLine = ({ preview: { topRows, headerLine }, options, onChange }) => (
  <Select
    label="Headings"
    options={[
      ...topRows.map(({ line, text }) => ({ value: line, label: `Line ${line}`, hint: text })),
      { value: 0, label: 'The file has none' },
    ]}
    value={options.headerLine ?? headerLine}
    onChange={(line) => onChange({ headerLine: line, mapping: {} })}
  />
);

const ColumnsCard = ({ kind, preview, options, onChange }) => {
  const { columns, missing } = preview;
  const { mapping, fill } = options;
  const [open, setOpen] = useState(missing.length > 0);
  const { fields, fillable } = SHEETS[kind];
  const unread = columns.filter(({ field }) => !field);
  const choices = Object.entries(fields).map(([value, { label }]) => ({ value, label }));

  const map = (letter, field) =>
    onChange({
      mapping: { ...without(mapping, (_, other) => field && other === field), [letter]: field },
      fill: without(fill, (name) => name === field),
    });
  const fillWith = (field, text) =>
    onChange({ fill: without({ ...fill, [field]: text }, (_, value) => !value) });

  return (
    <Card emoji="🗂️" title="Columns">
      <Text variant="small" muted>
        {countOf(columns.length - unread.length, 'column is', 'columns are')} read.
        {unread.length > 0 && ` Not read: ${joinWords(unread.map(nameOf))}.`}
      </Text>
      {missing.length > 0 && (
        <Notice
          tone="warning"
          title={`No column for ${joinWords(missing.map((field) => labelOf(kind, field)))}`}
          message={`Choose the column below${fillable.length ? ', or give one value for every row' : ''}.`}
        />
      )}
      <Disclosure label="Change the columns" open={open} onChange={setOpen} />
      {open && (
        <Columns min={240}>
          {columns.map((column) => (
            <Select
              key={column.letter}
              label={nameOf(column)}
              hint={column.sample}
              any="Not read"
              options={choices}
              value={column.letter in mapping ? mapping[column.letter] : column.field}
              onChange={(field) => map(column.letter, field)}
            />
          ))}
          <HeaderLine {...{ preview, options, onChange }} />
        </Columns>
      )}
      {fillable
        .filter((field) => missing.includes(field) || field in fill)
        .map((field) => (
          <FillBox
            key={field}
            {...{ kind, field }}
            value={fill[field]}
            onChange={(text) => fillWith(field, text)}
          />
        ))}
    </Card>
  );
};

export default ColumnsCard;
