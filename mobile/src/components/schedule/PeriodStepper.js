// Steps through days or weeks, and comes back to the present.
import { StyleSheet } from 'react-native';
import { addDays } from '#domain/time/calendar.js';
import { formatDay } from '#domain/time/format.js';
import theme from '../../utils/theme';
import Button from '../common/Button';
import Emoji from '../common/Emoji';
import Row from '../common/Row';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const Arrow = ({ label, onPress, children }) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.arrow}>
    <Emoji size={24} color={theme.tones.info.solid}>
      {children}
    </Emoji>
  </Touchable>
);

const PeriodStepper = ({ from, days, today, onChange, onPickDate }) => {
  const to = addDays(from, days - 1);
  const unit = days === 1 ? 'day' : 'week';
  const year = to.slice(0, 4) === today.slice(0, 4) ? '' : ` ${to.slice(0, 4)}`;
  const words = (days === 1 ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`) + year;
  return (
    <Row wrap gap="xs">
      <Row gap="xs" style={styles.stepper}>
        <Arrow label={`Previous ${unit}`} onPress={() => onChange(addDays(from, -days))}>
          ‹
        </Arrow>
        <Arrow label={`Next ${unit}`} onPress={() => onChange(addDays(from, days))}>
          ›
        </Arrow>
        {onPickDate ? (
          <Button
            variant="plain"
            emoji="📅"
            label={words}
            aria-label={`${words}. Go to a date`}
            onPress={onPickDate}
            style={styles.stepper}
          />
        ) : (
          <Text variant="label" aria-live="polite" style={styles.words}>
            {words}
          </Text>
        )}
      </Row>
      {(today < from || to < today) && (
        <Button small variant="outline" label="Today" onPress={() => onChange(today)} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  stepper: { flexShrink: 1 },
  words: { paddingHorizontal: theme.space.sm },
  arrow: {
    width: theme.size.target,
    height: theme.size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: theme.colors.divider,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
});

export default PeriodStepper;
