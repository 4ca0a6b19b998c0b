// A short form in a dialog. Closing it with something typed asks first.
import { useState } from 'react';
import Button from '../common/Button';
import Dialog from '../common/Dialog';
import Notice from '../common/Notice';
import Submit from './Submit';

const FormDialog = ({ form, title, submitLabel, tone, onClose, children }) => {
  // Asked in place, because iOS cannot open one dialog beside another.
  const [asking, setAsking] = useState(false);
  const { isDirty } = form.formState;
  return (
    <Dialog
      title={title}
      onClose={() => (isDirty ? setAsking(true) : onClose())}
      footer={
        asking ? (
          <Notice alert tone="warning" title="Discard what you entered?">
            <Button small variant="outline" label="Keep editing" onPress={() => setAsking(false)} />
            <Button small tone="danger" label="Discard" onPress={onClose} />
          </Notice>
        ) : (
          <Submit form={form} label={submitLabel} tone={tone} />
        )
      }
    >
      {children}
    </Dialog>
  );
};

export default FormDialog;
