import Toast from 'react-native-toast-message';

/** `action` is a button on the toast: `{label, onPress}`. */
export const toast = (title, { message, tone = 'success', action } = {}) =>
  Toast.show({
    text1: title,
    text2: message,
    props: { tone, action },
    visibilityTime: tone === 'success' && !action ? 3000 : 7000,
  });

export const toastFailure = ({ message, detail }) =>
  toast(message, { message: detail, tone: 'danger' });
