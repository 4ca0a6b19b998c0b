// Picks a date (YYYY-MM-DD) or, with `mode="time"`, a time (HH:mm). Empty is "".
import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Platform } from 'react-native';
import { formatDate } from '#domain/time/format.js';
import Button from '../common/Button';
import Labelled from './Labelled';
import OpenerBox from './OpenerBox';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

const WhenBox = ({ mode = 'date', value, onChange, ref, ...labelling }) => {
  const [open, setOpen] = useState(false);
  const { label, error, required } = labelling;
  // The picker runs in UTC, where no time is skipped and the phone's own zone plays no part.
  const shown = moment.utc(value || moment().startOf('hour').format(FORMATS[mode]), FORMATS[mode]);
  const take = (picked) => onChange(moment.utc(picked).format(FORMATS[mode]));
  // Android shows a dialog with its own OK; iOS shows its picker in place, which counts as it stands.
  const isInPlace = Platform.OS === 'ios';

  return (
    <Labelled {...labelling}>
      <OpenerBox
        {...{ label, error, ref }}
        shown={value && mode === 'date' ? formatDate(value) : value}
        emoji={mode === 'date' ? '📅' : '🕘'}
        onPress={() => {
          if (isInPlace && !value) take(shown);
          setOpen(!open);
        }}
      />
      {open && (
        <DateTimePicker
          mode={mode}
          is24Hour
          display={isInPlace ? 'compact' : 'default'}
          timeZoneName="UTC"
          value={shown.toDate()}
          onValueChange={(_event, picked) => {
            setOpen(isInPlace);
            take(picked);
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
      {Boolean(value) && !required && (
        <Button
          small
          variant="plain"
          label="Clear"
          aria-label={`Clear ${label}`}
          onPress={() => onChange('')}
        />
      )}
    </Labelled>
  );
};

export default WhenBox;
