// A plan's pins and drops. The device keeps them, since the server has them only once it plans again.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { personalKey } from '../services/personalStorage';
import { useSession } from './useSession';

export const usePlanEdits = (planId, unedited) => {
  const { user } = useSession();
  const [key] = useState(() => personalKey(user, 'plan-edits'));
  const [edits, setEdits] = useState(unedited);
  useEffect(() => {
    AsyncStorage.getItem(key)
      .then(JSON.parse)
      .then((kept) => kept?.planId === planId && setEdits(kept.edits));
  }, [key, planId]);

  const change = (changes) => {
    const changed = { ...edits, ...changes };
    setEdits(changed);
    AsyncStorage.setItem(key, JSON.stringify({ planId, edits: changed }));
  };
  return [edits, change];
};
