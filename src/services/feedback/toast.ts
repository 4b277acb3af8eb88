import Toast from 'react-native-toast-message';

type Show = (title: string, detail?: string) => void;

function showing(type: string): Show {
  return (title, detail) => Toast.show({ type, text1: title, text2: detail });
}

export const toast = {
  info: showing('info'),
  success: showing('success'),
  warning: showing('warning'),
  error: showing('error'),
};
