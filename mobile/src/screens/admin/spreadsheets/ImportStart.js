// Says what a file should hold, and offers the template.
import { MAX_FILE_MB, MAX_ROWS } from '#domain/spreadsheets/limits.js';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import FilterTabs from '../../../components/common/FilterTabs';
import Page from '../../../components/common/Page';
import Stack from '../../../components/common/Stack';
import Text from '../../../components/common/Text';
import { useOnline } from '../../../hooks/useOnline';
import { useSession } from '../../../hooks/useSession';
import DownloadButton from '../../common/spreadsheets/DownloadButton';
import { IMPORT_WORDS } from './importWords';

const TABS = Object.entries(IMPORT_WORDS).map(([value, { tab }]) => ({ value, label: tab }));

const ImportStart = ({ kind, onKind, onChoose }) => {
  const { timeZone } = useSession();
  const offline = !useOnline();
  const { title, about } = IMPORT_WORDS[kind];
  return (
    <Page width="form">
      <FilterTabs label="What to import" tabs={TABS} value={kind} onChange={onKind} />
      <Card>
        <EmptyState emoji="📥" title={title} message={about}>
          <Stack gap="sm">
            <Button main label="Choose a file" write={{ offline }} onPress={onChoose} />
            <DownloadButton
              label="Download the template"
              url={`/imports/${kind}/template`}
              name={`${kind}-template`}
            />
          </Stack>
        </EmptyState>
        <Text variant="small" muted center>
          CSV, TSV or XLSX, up to {MAX_FILE_MB} MB and {MAX_ROWS.toLocaleString('en-US')} rows. Your
          own headings will do.
          {kind === 'assignments' && ` Times are read as ${timeZone.replaceAll('_', ' ')} time.`}
        </Text>
      </Card>
    </Page>
  );
};

export default ImportStart;
