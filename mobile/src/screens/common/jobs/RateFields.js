import Columns from '../../../components/common/Columns';
import Field from '../../../components/forms/Field';
import { useSession } from '../../../hooks/useSession';

const RateFields = ({ form }) => {
  const rate = { form, required: true, kind: 'decimal', hint: `${useSession().currency} an hour` };
  return (
    <Columns min={130}>
      <Field {...rate} name="billRate" label="Bill rate" />
      <Field {...rate} name="payRate" label="Pay rate" />
    </Columns>
  );
};

export default RateFields;
