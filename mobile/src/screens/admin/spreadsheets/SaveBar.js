// Saves the previewed rows, or says what stands in the way.
import { useState } from 'react';
import { countOf } from '#domain/words.js';
import Button from '../../../components/common/Button';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import Toggle from '../../../components/forms/Toggle';
import ImportProgress from './ImportProgress';
import { IMPORT_WORDS } from './importWords';

const obstacleIn = ({ counts, dateQuestion, dateOrder }) => {
  if (dateQuestion && !dateOrder) return 'Say above whether the day or the month comes first.';
  if (counts.new) return null;
  return counts.problem ? 'No row is ready yet.' : 'There is nothing new in this file.';
};

const SaveBar = ({ kind, preview, options, checking, save }) => {
  // Agreeing to skip holds for the rows that were shown, not for a later reading of the file.
  const [skippedIn, setSkippedIn] = useState(null);
  if (checking || save.busy) return <ImportProgress />;

  const { counts } = preview;
  const skipBadRows = skippedIn === preview;
  const obstacle = obstacleIn(preview);
  if (obstacle) {
    return (
      <Text center aria-live="polite">
        {obstacle}
      </Text>
    );
  }
  return (
    <Stack gap="sm">
      {counts.problem > 0 && (
        <Toggle
          label={`Skip ${countOf(counts.problem, 'row')} with problems`}
          hint="Or correct the file and choose it again."
          value={skipBadRows}
          onChange={(skip) => setSkippedIn(skip ? preview : null)}
        />
      )}
      <Button
        main
        label={IMPORT_WORDS[kind].action(counts.new)}
        write={save}
        disabled={counts.problem > 0 && !skipBadRows}
        onPress={() => save.run({ ...options, skipBadRows })}
      />
    </Stack>
  );
};

export default SaveBar;
