// Edits a list of requirements, all of which apply. Each is a list of types, any one of which will do.
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_ALTERNATIVES, MAX_REQUIREMENTS } from '#domain/credentials/schemas.js';
import { unique } from '#domain/records.js';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import Chip from '../../../components/forms/Chip';
import Labelled from '../../../components/forms/Labelled';
import theme from '../../../utils/theme';
import TypeDialog from './TypeDialog';

const RequirementsField = ({
  value,
  onChange,
  ref,
  label = 'Required credentials',
  ...labelling
}) => {
  const requirements = value ?? [];
  // The requirement that the open dialog adds to; one past the end for a new one.
  const [adding, setAdding] = useState(null);
  const replace = (index, types) =>
    onChange([
      ...requirements.slice(0, index),
      ...(types.length ? [types] : []),
      ...requirements.slice(index + 1),
    ]);

  return (
    <Labelled label={label} {...labelling}>
      <Stack gap="sm" role="group" aria-label={label}>
        {requirements.map((types, index) => (
          <Row key={index} wrap style={styles.requirement}>
            {index > 0 && <Text variant="label">and</Text>}
            {types.map((type, place) => (
              <Fragment key={place}>
                {place > 0 && (
                  <Text variant="small" muted>
                    or
                  </Text>
                )}
                <Chip
                  emoji="✕"
                  label={type}
                  aria-label={`Remove ${type}`}
                  onPress={() =>
                    replace(
                      index,
                      types.filter((other) => other !== type),
                    )
                  }
                />
              </Fragment>
            ))}
            {types.length < MAX_ALTERNATIVES && (
              <Button
                variant="plain"
                label="Or another type"
                aria-label={`Or another type instead of ${types[0]}`}
                onPress={() => setAdding(index)}
              />
            )}
          </Row>
        ))}
        {requirements.length < MAX_REQUIREMENTS && (
          <Row>
            <Button
              small
              ref={ref}
              variant="outline"
              emoji="＋"
              label="Add a requirement"
              onPress={() => setAdding(requirements.length)}
            />
          </Row>
        )}
      </Stack>
      {adding !== null && (
        <TypeDialog
          title={requirements[adding] ? 'Also accept' : 'Require'}
          onChoose={(type) => replace(adding, unique([...(requirements[adding] ?? []), type]))}
          onClose={() => setAdding(null)}
        />
      )}
    </Labelled>
  );
};

const styles = StyleSheet.create({
  requirement: {
    padding: theme.space.sm,
    borderRadius: theme.radius.row,
    backgroundColor: theme.colors.page,
  },
});

export default RequirementsField;
