// The further seats of a team, each with what it needs that the first does not.
import { MAX_TEAM_SEATS } from '#domain/assignments/schemas.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import Field from '../../../components/forms/Field';
import Select from '../../../components/forms/Select';
import SuggestBox from '../../../components/forms/SuggestBox';
import { useCredentialSuggestions } from '../../../hooks/useSuggestions';
import { SERVICE_OPTIONS } from '../../../utils/options';

export const BLANK_SEAT = {
  seatLabel: '',
  serviceType: null,
  languagePair: '',
  requiredCredentialType: '',
  billRate: '',
  payRate: '',
};

const AS_FIRST = 'As seat 1';

const SeatFields = ({ form, seats }) => {
  const credentials = useCredentialSuggestions();
  const seatFields = ({ id }, index) => {
    const field = (name) => ({ form, name: `extraSeats.${index}.${name}`, placeholder: AS_FIRST });
    const title = `Seat ${index + 2}`;
    return (
      <Stack key={id} role="group" aria-label={title} gap="sm">
        <Row spread>
          <Text variant="strong" heading={3}>
            {title}
          </Text>
          <Button
            small
            variant="plain"
            tone="danger"
            label="Remove"
            aria-label={`Remove ${title}`}
            onPress={() => seats.remove(index)}
          />
        </Row>
        <Columns gap="sm">
          <Field {...field('seatLabel')} label="Seat name" placeholder="Such as Deaf interpreter" />
          <Field
            {...field('serviceType')}
            as={Select}
            label="Service type"
            any={AS_FIRST}
            options={SERVICE_OPTIONS}
          />
          <Field {...field('languagePair')} label="Language pair" />
          <Field
            {...field('requiredCredentialType')}
            as={SuggestBox}
            label="Required credential"
            whenEmpty={false}
            suggestions={credentials}
          />
          <Field {...field('billRate')} label="Bill rate" kind="decimal" />
          <Field {...field('payRate')} label="Pay rate" kind="decimal" />
        </Columns>
      </Stack>
    );
  };

  return (
    <Card title="Team" emoji="👥">
      {seats.fields.length > 0 && (
        <Field
          form={form}
          name="seatLabel"
          label="Name of seat 1"
          placeholder="Such as Hearing interpreter"
        />
      )}
      {seats.fields.map(seatFields)}
      {seats.fields.length < MAX_TEAM_SEATS - 1 && (
        <Button variant="outline" label="Add a seat" onPress={() => seats.append(BLANK_SEAT)} />
      )}
    </Card>
  );
};

export default SeatFields;
