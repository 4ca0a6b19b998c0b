// The selected job and how many can take it. It takes the focus, so the next Tab stops are the takers.
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { formatSpan } from '#domain/time/format.js';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useSession } from '../../../hooks/useSession';
import { roomFor } from '../../../utils/textSize';
import theme from '../../../utils/theme';

const takersInWords = (count, isFiltered) => {
  if (count === undefined) return 'Finding who can take it';
  return `${count || 'Nobody'}${isFiltered ? ' under these filters' : ''} can take it`;
};

const SelectionBar = ({
  board: { selected: job, takersFirst, eligibleCount, isFiltered, actions },
  style,
}) => {
  const { timeZone } = useSession();
  const bar = useRef();
  const takers = job && takersInWords(eligibleCount, isFiltered);
  const jobId = job?.id;
  useEffect(() => {
    if (takersFirst) bar.current?.focus();
  }, [takersFirst, jobId]);
  useEffect(() => {
    if (takers) AccessibilityInfo.announceForAccessibility(takers);
  }, [takers]);

  if (!job) {
    return (
      <Row style={[styles.bar, style]}>
        <Text variant="small" muted>
          Select an unfilled job to see who can take it, or drag it to a row.
        </Text>
      </Row>
    );
  }
  return (
    <Row
      ref={bar}
      wrap
      role="group"
      aria-label="Selected job"
      tabIndex={-1}

      style={[styles.bar, styles.selected, style]}
    >
      <Stack gap="xs" style={styles.words}>
        <Text variant="label">
          {[job.title, job.languagePair, formatSpan(job, timeZone)].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="small" role="status">
          {takers}
        </Text>
      </Stack>
      <Row>
        <Button small variant="outline" label="Open job" onPress={() => actions.openJob(job)} />
        <Button
          small
          variant="outline"
          tone="neutral"
          label="Deselect"
          onPress={actions.deselect}
        />
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  // Its height is the same either way, so that rows stay put as a drag begins.
  bar: {
    minHeight: 56,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
    backgroundColor: theme.colors.page,
  },
  selected: { backgroundColor: theme.tones.info.tint },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: roomFor(240) },
});

export default SelectionBar;
