import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import PushGateway from '../services/PushGateway';
import { toast } from '../services/toast';
import { isAppActive } from './useAppActive';
import { useNoticePermission } from './useNoticePermission';
import { useOpenRecord } from './useOpenRecord';

/** Shows each push, on the device or else as a toast, and opens its record on a tap. */
export const usePushes = () => {
  const navigation = useContext(NavigationContainerRefContext);
  const openRecord = useOpenRecord();
  const { recheck } = useNoticePermission();

  useEffect(() => void PushGateway.register().then(() => recheck()), [recheck]);
  useEffect(() => PushGateway.onOpen(openRecord), [openRecord]);
  useEffect(
    () =>
      PushGateway.onReceive(async (push) => {
        const { kind, message, record } = push;
        const isBeingRead =
          kind === 'message' &&
          isAppActive() &&
          navigation.getCurrentRoute()?.params?.id === record.id;
        if (isBeingRead || (await PushGateway.display(push))) return;
        const action = record && { label: 'Open', onPress: () => openRecord(record) };
        toast(message, { tone: 'info', action });
      }),
    [navigation, openRecord],
  );
};
