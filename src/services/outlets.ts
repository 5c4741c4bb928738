import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';

import { paperAsHtml } from '@/domain/papers/asHtml';
import { smsLink } from '@/domain/papers/asText';
import type { Outlets } from '@/domain/papers/outlets';
import type { Paper } from '@/domain/papers/paper';
import { SHEETS, type PaperSize } from '@/domain/papers/sizes';
import { face, FONT_FILES } from '@/theme/type';

import { newOutgoingFile } from './backupCache';

/** How iOS reports that its print dialog was closed. */
const PRINT_DISMISSED = 'ERR_PRINT_INCOMPLETE';

function points(millimetres: number): number {
  return Math.round((millimetres * 72) / 25.4);
}

/** The web view that draws a page can open no file, so each font goes inside the page. */
async function inlineFont(name: keyof typeof FONT_FILES): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(FONT_FILES[name]).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}

async function pageFor(paper: Paper, size: PaperSize): Promise<FilePrintOptions> {
  const { width, height, margin } = SHEETS[size];
  const edge = points(margin);
  return {
    html: paperAsHtml(paper, size, {
      titles: await inlineFont(face.titles),
      regular: await inlineFont(face.regular),
      medium: await inlineFont(face.medium),
    }),
    // Without these the page is US Letter.
    width: points(width),
    height: points(height),
    // For iOS. Android takes its margins from the page's own style.
    margins: { top: edge, right: edge, bottom: edge, left: edge },
  };
}

export const outlets: Outlets = {
  shareText: async (message) => void (await Share.share({ message })),

  // `canOpenURL` would need a query in the manifest, so the link is simply tried.
  composeSms: (phone, text) => Linking.openURL(smsLink(phone, text, Platform.OS)),

  print: async (paper, size) => {
    try {
      await printAsync(await pageFor(paper, size));
    } catch (error) {
      if (Object(error).code !== PRINT_DISMISSED) throw error;
    }
  },

  sharePdf: async (paper, size) => {
    const { uri } = await printToFileAsync(await pageFor(paper, size));
    const name = `${paper.fileName}.pdf`;
    const named = newOutgoingFile(name);
    // The library gives its file a random name.
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf', dialogTitle: name });
  },
};
