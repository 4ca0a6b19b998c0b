// Moves between the pages of a document that has several.
import theme from '../../utils/theme';
import Button from '../common/Button';
import Row from '../common/Row';
import Text from '../common/Text';

const PageTurner = ({ page, pageCount, onPage }) => {
  const step = (name, label, to) => (
    <Button
      small
      variant="outline"
      aria-label={name}
      label={label}
      disabled={to < 1 || to > pageCount}
      onPress={() => onPage(to)}
      style={{ minWidth: theme.size.target }}
    />
  );
  return (
    pageCount > 1 && (
      <Row spread>
        {step('Previous page', '‹', page - 1)}
        <Text variant="label" aria-live="polite">{`Page ${page} of ${pageCount}`}</Text>
        {step('Next page', '›', page + 1)}
      </Row>
    )
  );
};

export default PageTurner;
