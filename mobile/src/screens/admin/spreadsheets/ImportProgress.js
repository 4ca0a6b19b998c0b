// How far the server is with a file.
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import ProgressBar from '../../../components/planner/ProgressBar';
import { useImportProgress } from '../../../hooks/useImport';

const STEPS = { checking: 'Checking', saving: 'Saving' };

const ImportProgress = () => {
  const { step, done = 0, total = 1 } = useImportProgress() ?? {};
  const counted = (count) => count.toLocaleString('en-US');
  return (
    <Stack gap="sm">
      <Text variant="label" aria-live="polite">
        {step ? `${STEPS[step]} the rows` : 'Reading the file'}
      </Text>
      <ProgressBar label="Import" share={done / total} />
      <Text variant="small" muted>
        {step ? `${counted(done)} of ${counted(total)}` : 'One moment…'}
      </Text>
    </Stack>
  );
};

export default ImportProgress;
