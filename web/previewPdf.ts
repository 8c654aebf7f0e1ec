import type { PdfMaker } from '../src/types/system';

const frame = Object.assign(document.createElement('iframe'), { hidden: true });
frame.onload = () => frame.contentWindow!.print();

/** The browser's print dialog stands in for the share sheet. */
export const previewPdf: PdfMaker = {
  async share(html) {
    frame.remove();
    frame.srcdoc = html;
    document.body.append(frame);
  },
  removeFiles: async () => frame.remove(),
};
