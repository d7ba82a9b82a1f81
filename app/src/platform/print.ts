import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// iOS takes its margins from here, in points, and Android from the page's own style.
const margins = { top: 24, right: 18, bottom: 24, left: 18 };

/** Opens the system's print dialog. Closing it without printing is not a failure. */
export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html, margins });
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

/** Offers the page as a PDF to save or send. Null where the print dialog is the way to get one. */
export const sharePdf: ((html: string) => Promise<void>) | null = async (html) => {
  const { uri } = await printToFileAsync({ html, margins });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};
