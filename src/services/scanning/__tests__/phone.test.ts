import { requireNativeModule } from 'expo';
import { printAsync } from 'expo-print';
import { PAPERS } from '../labelSheet';
import { phoneScanning } from '../phone';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({}));
jest.mock('react-native', () => ({}));
jest.mock('../MicroQrDecoder', () => ({}));

const { nameReader, printer } = phoneScanning();
const line = (text, height, width = 200) => ({ text, boundingBox: { width, height } });
const recognize = (...blocks) =>
  requireNativeModule.mockReturnValue({
    recognizeText: async () => ({ blocks: blocks.map((lines) => ({ lines })) }),
  });

it('reads the tallest line of a name card', async () => {
  recognize([line('HELLO', 30), line('my name is', 14)], [line('Ada', 80)]);
  expect(await nameReader.read('file:///card.jpg')).toBe('Ada');
});

it('reads the largest letters of a name card that lies sideways', async () => {
  recognize([line('my name is', 300, 14), line('Ada', 160, 80)]);
  expect(await nameReader.read('file:///card.jpg')).toBe('Ada');
});

it('gives null for the empty block that iOS returns', async () => {
  recognize([]);
  expect(await nameReader.read('file:///card.jpg')).toBeNull();
});

it.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
])('prints %s in points', async (paper, width, height) => {
  printAsync.mockResolvedValue();
  await printer.print('<p>', PAPERS[paper]);
  expect(printAsync).toHaveBeenLastCalledWith({ html: '<p>', width, height });
});

it('tells a canceled print from a failed one', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printer.print('<p>', PAPERS.A4)).resolves.toBeUndefined();
  printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printer.print('<p>', PAPERS.A4)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
