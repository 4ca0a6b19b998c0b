import { formatMoney } from '#domain/money/amounts.js';
import Row from '../common/Row';
import Text from '../common/Text';

const TotalRow = ({ label = 'Total', total, currency }) => (
  <Row spread wrap>
    <Text variant="label" muted>
      {label}
    </Text>
    <Text variant="title">{formatMoney(total, currency)}</Text>
  </Row>
);

export default TotalRow;
