// Opens the import for the lists that have one.
import { useNavigation } from '@react-navigation/native';
import { SHEETS } from '#domain/spreadsheets/columns.js';
import Button from '../../../components/common/Button';

const ImportButton = ({ list }) => {
  const navigation = useNavigation();
  if (!SHEETS[list]) return null;
  return (
    <Button
      small
      variant="outline"
      label="Import"
      onPress={() => navigation.navigate('Import', { kind: list })}
    />
  );
};

export default ImportButton;
