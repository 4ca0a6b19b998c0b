// Exports a list under its current filters.
import Row from '../../../components/common/Row';
import DownloadButton from './DownloadButton';

const EXPORTS = {
  assignments: { assignments: 'Export' },
  providers: { providers: 'Export' },
  credentials: { credentials: 'Export' },
  invoices: { 'invoice-lines': 'Export' },
  'client-bills': { 'client-bills': 'Export', 'client-bill-lines': 'Export lines' },
  invites: { invites: 'Download personal invites' },
};

const chosen = (filters = {}) =>
  Object.fromEntries(Object.entries(filters).filter(([, value]) => value !== ''));

const ExportButtons = ({ list, filters }) => (
  <Row wrap>
    {Object.entries(EXPORTS[list]).map(([name, label]) => (
      <DownloadButton
        key={name}
        small
        {...{ name, label }}
        url={`/exports/${name}`}
        params={chosen(filters)}
      />
    ))}
  </Row>
);

export default ExportButtons;
