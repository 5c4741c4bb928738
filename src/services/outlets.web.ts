import { Asset } from 'expo-asset';
import { Linking } from 'react-native';

import { paperAsHtml } from '@/domain/papers/asHtml';
import { smsLink } from '@/domain/papers/asText';
import type { Outlets } from '@/domain/papers/outlets';
import { face, FONT_FILES } from '@/theme/type';

/** A browser may still be reading it after `print` returns, so it stays until the next one. */
let printFrame: HTMLIFrameElement | undefined;

function fontAddress(name: keyof typeof FONT_FILES): string {
  return Asset.fromModule(FONT_FILES[name]).uri;
}

async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    // Closing the sheet is no failure.
    if (Object(error).name !== 'AbortError') throw error;
  }
}

export const outlets: Outlets = {
  shareText: 'share' in navigator ? shareText : undefined,
  copyText: (text) => navigator.clipboard.writeText(text),
  composeSms: (phone, text) => Linking.openURL(smsLink(phone, text, 'web')),

  // expo-print would print the screen itself, so the paper gets a frame of its own.
  print: async (paper, size) => {
    const frame = document.createElement('iframe');
    frame.title = paper.name;
    frame.inert = true;
    frame.style.cssText = 'position: fixed; visibility: hidden';
    frame.srcdoc = paperAsHtml(paper, size, {
      titles: fontAddress(face.titles),
      regular: fontAddress(face.regular),
      medium: fontAddress(face.medium),
    });
    printFrame?.remove();
    printFrame = frame;
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
  },
};
