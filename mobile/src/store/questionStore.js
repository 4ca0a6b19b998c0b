// The yes-or-no question on screen, if any.
import { create } from 'zustand';

export const useQuestionStore = create(() => ({ question: null }));

/** Takes ConfirmDialog's props, and resolves to the answer. Not for use while a dialog is open. */
export const confirm = (props) =>
  new Promise((resolve) => {
    const onAnswer = (answer) => {
      useQuestionStore.setState({ question: null });
      resolve(answer);
    };
    useQuestionStore.setState({ question: { ...props, onAnswer } });
  });
