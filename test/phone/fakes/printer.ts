// expo-print.
import { Platform } from 'react-native';

const fresh = () => ({ cancels: false, jobs: [] });

export const printer = { ...fresh(), reset: () => Object.assign(printer, fresh()) };

export const expoPrint = {
  async printAsync(job) {
    if (!printer.cancels) printer.jobs.push(job);
    // Android resolves as soon as its dialog opens.
    else if (Platform.OS === 'ios')
      throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  },
};
