import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import PushGateway from '../services/PushGateway';
import { toast } from '../services/toast';
import { isAppActive } from './useAppActive';
import { useMarkRead } from './useInbox';
import { useNoticePermission } from './useNoticePermission';
import { useOpenRecord } from './useOpenRecord';

/** Shows each push, on the device or else as a toast, and opens its record on a tap. */
export const usePushes = () => {
  const navigation = useContext(NavigationContainerRefContext);
  const openRecord = useOpenRecord();
  const { recheck } = useNoticePermission();
  const markSeen = useMarkRead();

  const open = useEffectEvent((record) => {
    openRecord(record);
    // A failure only leaves the notification unread.
    markSeen.send({ recordId: record.id }).catch(() => {});
  });

  const show = useEffectEvent(async (push) => {
    const { kind, message, record } = push;
    const { id, selected } = navigation.getCurrentRoute()?.params ?? {};
    const isBeingRead = kind === 'message' && isAppActive() && [id, selected].includes(record.id);
    if (isBeingRead || (await PushGateway.display(push))) return;
    const action = record && { label: 'Open', onPress: () => open(record) };
    toast(message, { tone: 'info', action });
  });

  useEffect(() => void PushGateway.register().then(() => recheck()), [recheck]);
  useEffect(() => PushGateway.onOpen((record) => open(record)), []);
  useEffect(() => PushGateway.onReceive((push) => show(push)), []);
};
