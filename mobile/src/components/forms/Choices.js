// A few `options`, all in view. With `multiple`, the value is a list.
import { choosing } from '../../utils/choosing';
import Row from '../common/Row';
import Chip from './Chip';
import Labelled from './Labelled';

const Choices = ({ options, multiple, value, onChange, ...labelling }) => {
  const { role, groupRole, isChosen, choose } = choosing({ multiple, value, onChange });
  return (
    <Labelled {...labelling}>
      <Row wrap role={groupRole} aria-label={labelling.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={role}
            label={option.label}
            aria-label={option.name}
            chosen={isChosen(option)}
            onPress={() => choose(option)}
          />
        ))}
      </Row>
    </Labelled>
  );
};

export default Choices;
