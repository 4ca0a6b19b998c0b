// An agency's time zone and currency.
import currencies from 'currency-codes';
import moment from 'moment-timezone';
import Field from '../../../components/forms/Field';
import Select from '../../../components/forms/Select';

const TIME_ZONES = moment.tz.names().map((value) => ({ value, label: value.replaceAll('_', ' ') }));
const CURRENCIES = currencies.data.map(({ code, currency }) => ({
  value: code,
  label: `${code}, ${currency}`,
}));

const ZoneAndCurrencyFields = ({ form }) => (
  <>
    <Field
      form={form}
      name="timeZone"
      as={Select}
      label="Time zone"
      required
      options={TIME_ZONES}
      hint="Everyone sees times in this zone, wherever they are."
    />
    <Field
      form={form}
      name="currency"
      as={Select}
      label="Currency"
      required
      options={CURRENCIES}
      hint="It is fixed once a job has been offered."
    />
  </>
);

export default ZoneAndCurrencyFields;
