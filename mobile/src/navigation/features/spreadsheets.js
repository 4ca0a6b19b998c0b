import ImportButton from '../../screens/admin/spreadsheets/ImportButton';
import ImportScreen from '../../screens/admin/spreadsheets/ImportScreen';
import ExportButtons from '../../screens/common/spreadsheets/ExportButtons';

export default {
  screens: [
    {
      name: 'Import',
      path: 'import/:kind',
      title: 'Import',
      role: 'admin',
      component: ImportScreen,
    },
  ],
  slots: { listTools: [{ component: ImportButton, role: 'admin' }, { component: ExportButtons }] },
};
