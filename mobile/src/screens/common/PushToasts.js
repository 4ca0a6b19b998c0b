// Shows each notification that arrives while the app is open.
import { useEffect } from 'react';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import PushGateway from '../../services/PushGateway';
import { toast } from '../../services/toast';

const PushToasts = () => {
  const openRecord = useOpenRecord();
  useEffect(() => {
    PushGateway.register();
    return PushGateway.onReceive(({ message, record }) =>
      toast(message, {
        tone: 'info',
        action: record && { label: 'Open', onPress: () => openRecord(record) },
      }),
    );
  }, [openRecord]);
  return null;
};

export default PushToasts;
