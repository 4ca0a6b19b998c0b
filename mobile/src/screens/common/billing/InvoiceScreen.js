import InvoiceDetail from './InvoiceDetail';

const InvoiceScreen = ({ route, navigation }) => (
  <InvoiceDetail id={route.params.id} onDeleted={navigation.goBack} />
);

export default InvoiceScreen;
