// Imports assignments or a roster: choose a file, look over its rows, save.
import { useState } from 'react';
import { pickSpreadsheet } from '../../../services/spreadsheetPicker';
import { toastFailure } from '../../../services/toast';
import ImportResult from './ImportResult';
import ImportReview from './ImportReview';
import ImportStart from './ImportStart';

const ImportScreen = ({ navigation, route }) => {
  const kind = route.params?.kind === 'providers' ? 'providers' : 'assignments';
  const [file, setFile] = useState(null);
  const [result, setResult] = useState(null);

  const choose = async () => {
    const picked = await pickSpreadsheet().catch(toastFailure);
    if (picked) setFile(picked);
  };
  const finish = (saved) => {
    setFile(null);
    setResult({ ...saved, kind });
  };

  if (result) return <ImportResult result={result} onAgain={() => setResult(null)} />;
  // A corrected file of the same name keeps its mapping.
  if (file)
    return (
      <ImportReview key={kind + file.name} {...{ kind, file }} onChoose={choose} onSaved={finish} />
    );
  return (
    <ImportStart
      kind={kind}
      onKind={(next) => navigation.setParams({ kind: next })}
      onChoose={choose}
    />
  );
};

export default ImportScreen;
