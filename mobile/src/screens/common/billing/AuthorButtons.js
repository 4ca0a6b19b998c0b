// What an invoice's author can do with it: finish a draft, or start again after a rejection.
import { useNavigation } from '@react-navigation/native';
import { invoiceAllows } from '#domain/billing/invoiceStates.js';
import Button from '../../../components/common/Button';
import Row from '../../../components/common/Row';
import { useDeleteInvoice, useInvoiceAction } from '../../../hooks/useInvoices';
import { confirm } from '../../../store/questionStore';

const AuthorButtons = ({ invoice, onDeleted }) => {
  const navigation = useNavigation();
  const submit = useInvoiceAction('submit');
  const copy = useInvoiceAction('copy');
  const remove = useDeleteInvoice();
  const { id, number, copiedTo } = invoice;
  const edit = (draft) => draft && navigation.navigate('InvoiceEditor', { id: draft.id, from: id });

  const askThenDelete = async () => {
    const question = {
      title: `Delete draft ${number}?`,
      message: 'Its jobs can be invoiced again. Its mileage, expenses and receipts are lost.',
      yes: 'Delete draft',
    };
    if ((await confirm(question)) && (await remove.run({ id }))) onDeleted();
  };

  if (invoiceAllows(invoice, 'edit')) {
    return (
      <Row wrap>
        <Button
          variant="plain"
          tone="danger"
          label="Delete"
          write={remove}
          onPress={askThenDelete}
        />
        <Button grow variant="outline" label="Edit" onPress={() => edit(invoice)} />
        <Button grow label="Submit" write={submit} onPress={() => submit.run({ id })} />
      </Row>
    );
  }
  if (copiedTo) {
    const open = () => navigation.navigate('Invoice', { id: copiedTo.id });
    return <Button variant="outline" label={`Open its copy, ${copiedTo.number}`} onPress={open} />;
  }
  return (
    invoiceAllows(invoice, 'copy') && (
      <Button
        label="Copy to a new draft"
        write={copy}
        onPress={() => copy.run({ id }).then(edit)}
      />
    )
  );
};

export default AuthorButtons;
