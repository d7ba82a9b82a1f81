let frame: HTMLIFrameElement | undefined;

/** Prints from a frame, since expo-print on the web prints the app's own page. */
export async function printPage(html: string): Promise<void> {
  // Some browsers return from print() while the dialog is open, so a frame stays until the next one.
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.setAttribute('sandbox', 'allow-same-origin allow-modals');
  page.setAttribute('aria-hidden', 'true');
  page.tabIndex = -1;
  page.style.cssText = 'position:fixed;width:0;height:0;border:0';
  page.srcdoc = html;
  await new Promise((loaded) => {
    page.onload = loaded;
    document.body.append(page);
  });
  page.contentWindow?.print();
}

/** A browser's print dialog saves a PDF. */
export const sharePdf = null;
