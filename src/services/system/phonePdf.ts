// The newer API sets a URL's pathname, which React Native's URL does not allow.
import {
  cacheDirectory,
  deleteAsync,
  moveAsync,
} from 'expo-file-system/legacy';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { PdfMaker } from '../../types/system';
import { regionCode } from '../../utils/region';

/** Where expo-print leaves its files. */
const FOLDER = `${cacheDirectory}Print/`;
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH'];
const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };

const removeFiles = (): Promise<void> =>
  deleteAsync(FOLDER, { idempotent: true });

export const phonePdf: PdfMaker = {
  removeFiles,
  // The file stays afterwards, because the app that she chose may not have read it yet.
  async share(html) {
    await removeFiles();
    const paper = LETTER_REGIONS.includes(regionCode() ?? '') ? LETTER : A4;
    const { uri } = await printToFileAsync({ html, ...paper });
    const file = `${FOLDER}Summary.pdf`;
    await moveAsync({ from: uri, to: file });
    await shareAsync(file, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
};
