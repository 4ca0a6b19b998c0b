import Columns from '../../../components/common/Columns';
import Field from '../../../components/forms/Field';
import { useSession } from '../../../hooks/useSession';

const RateFields = ({ form, required = true, note = '' }) => {
  const rate = { form, required, kind: 'decimal', hint: `${useSession().currency} an hour${note}` };
  return (
    <Columns min={130}>
      <Field {...rate} name="billRate" label="Bill rate" />
      <Field {...rate} name="payRate" label="Pay rate" />
    </Columns>
  );
};

export default RateFields;
