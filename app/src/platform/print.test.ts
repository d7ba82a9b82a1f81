import { jest } from '@jest/globals';

const printAsync = jest.fn<(options: object) => Promise<void>>();
const printToFileAsync = jest.fn<(options: object) => Promise<object>>();
const shareAsync = jest.fn<(uri: string, options: object) => Promise<void>>();
jest.unstable_mockModule('expo-print', () => ({ printAsync, printToFileAsync }));
jest.unstable_mockModule('expo-sharing', () => ({ shareAsync }));
const { printPage, sharePdf } = await import('./print');

// Expo names an error's code after its exception: PrintIncompleteException is ERR_PRINT_INCOMPLETE.
const coded = (code: string) => Object.assign(new Error(code), { code });

beforeEach(() => {
  jest.resetAllMocks();
});

test('closing the print dialog on iOS is not a failure', async () => {
  printAsync.mockRejectedValue(coded('ERR_PRINT_INCOMPLETE'));
  await printPage('<p>Card');
  expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>Card' }));
});

test('a failed print job is reported', async () => {
  printAsync.mockRejectedValue(coded('ERR_PRINTING_JOB_FAILED'));
  await expect(printPage('<p>Card')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('the rendered file is shared as a PDF', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/card.pdf', numberOfPages: 1 });
  await sharePdf!('<p>Card');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Print/card.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('nothing is shared when the file cannot be written', async () => {
  printToFileAsync.mockRejectedValue(coded('ERR_PDF_SAVING'));
  await expect(sharePdf!('<p>Card')).rejects.toThrow('ERR_PDF_SAVING');
  expect(shareAsync).not.toHaveBeenCalled();
});
