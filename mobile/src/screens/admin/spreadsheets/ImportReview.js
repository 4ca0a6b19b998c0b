// A file's rows as they were understood, with the means to correct the reading and to save.
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import FilterTabs from '../../../components/common/FilterTabs';
import Notice from '../../../components/common/Notice';
import Page from '../../../components/common/Page';
import PagedList from '../../../components/common/PagedList';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import ImportRow, { OUTCOMES } from '../../../components/spreadsheets/ImportRow';
import { useImportPreview, useSaveImport } from '../../../hooks/useImport';
import { useSession } from '../../../hooks/useSession';
import { useWide } from '../../../utils/useWide';
import ColumnsCard from './ColumnsCard';
import FileCard from './FileCard';
import ImportProgress from './ImportProgress';
import SaveBar from './SaveBar';

const tabsOf = ({ rows, counts }) => [
  { value: 'all', label: 'All', count: rows.length },
  ...Object.entries(OUTCOMES)
    .filter(([value]) => counts[value])
    .map(([value, { tab }]) => ({ value, label: tab, count: counts[value] })),
];

const Refusal = ({ preview: { error, retry }, onChoose }) => (
  <EmptyState emoji="⚠️" title="This file was not read" message={error.message}>
    <Button label="Choose another file" onPress={onChoose} />
    {!(error.status < 500) && <Button variant="outline" label="Retry" onPress={retry} />}
  </EmptyState>
);

const ImportReview = ({ kind, file, onChoose, onSaved }) => {
  const { agency } = useSession();
  const wide = useWide();
  const [options, setOptions] = useState({ mapping: {}, fill: {} });
  const [chosenTab, setTab] = useState('all');
  const preview = useImportPreview(kind, file, options);
  const save = useSaveImport(kind, file, onSaved);
  const change = (changes) => setOptions({ ...options, ...changes });
  const { data, error } = preview;

  if (!data) {
    return (
      <Page width="form">
        {error ? <Refusal {...{ preview, onChoose }} /> : <ImportProgress />}
      </Page>
    );
  }

  const tab = data.counts[chosenTab] ? chosenTab : 'all';
  const shared = { kind, preview: data, options, onChange: change };
  const reading = (
    <>
      <FileCard {...shared} name={file.name} onChoose={onChoose} />
      <ColumnsCard {...shared} />
    </>
  );
  const rows = (
    <PagedList
      list={{ data, refetch: preview.retry }}
      items={tab === 'all' ? data.rows : data.rows.filter(({ outcome }) => outcome === tab)}
      keyOf={({ line }) => String(line)}
      renderItem={(row) => <ImportRow {...{ kind, row, agency }} />}
      header={
        <>
          {!wide && reading}
          <FilterTabs label="Rows" tabs={tabsOf(data)} value={tab} onChange={setTab} />
        </>
      }
      footer={
        error ? (
          <Notice alert tone="danger" title="The rows could not be checked" message={error.message}>
            <Button small variant="outline" label="Retry" onPress={preview.retry} />
          </Notice>
        ) : (
          <SaveBar {...{ kind, options, save }} preview={data} checking={preview.checking} />
        )
      }
    />
  );
  if (!wide) return rows;
  return (
    <Row gap="xs" align="stretch" style={{ flex: 1 }}>
      <Stack grow>
        <Page>{reading}</Page>
      </Stack>
      <View style={{ flex: 1 }}>{rows}</View>
    </Row>
  );
};

export default ImportReview;
