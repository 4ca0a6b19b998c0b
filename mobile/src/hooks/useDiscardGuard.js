import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirm } from '../store/questionStore';

/** Asks before a screen with unsaved typing is left, or its browser tab closed. */
export const useDiscardGuard = (form) => {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = form.formState;
  const guarded = isDirty && !isSubmitting;

  usePreventRemove(guarded, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      yes: 'Discard',
      no: 'Keep editing',
    };
    if (await confirm(question)) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!guarded) return undefined;
    const ask = (event) => event.preventDefault();
    globalThis.addEventListener?.('beforeunload', ask);
    return () => globalThis.removeEventListener?.('beforeunload', ask);
  }, [guarded]);
};
