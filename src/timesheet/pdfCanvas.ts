import { create as openFont } from 'fontkit';
import PDFDocument from 'pdfkit';
import type { FontFiles } from '../services/fileService';
import { FOOTER_HEIGHT, PAGE_MARGIN, type PrintStyle } from './printStyles';

const MISSING_GLYPH = '□';
const LINE_GAP = 1.5;

/** Direction marks, joiners and variation selectors, which have no shape of their own. */
const INVISIBLE_PATTERN = /[\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069]|[\uFE00-\uFE0F]/g;

export interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: 'left' | 'right';
}

/** Text in the app's font on a PDFKit document. The caller positions it and breaks the pages. */
export function createPdfCanvas(fonts: FontFiles, options: PDFKit.PDFDocumentOptions) {
  // An empty `font` skips the default Helvetica, whose metrics the phone's build does not include.
  // With no `margin`, PDFKit adds no page by itself above the footer.
  const pdf = new PDFDocument({ ...options, font: '', margin: 0, bufferPages: true });
  pdf.registerFont('regular', fonts.regular).registerFont('semibold', fonts.semibold);
  const font = openFont(fonts.regular);
  if ('fonts' in font) throw new TypeError('fonts.regular must be one font, not a collection');
  const codePoints = new Set(font.characterSet);
  let hasMissingGlyphs = false;

  /** Line breaks become spaces, so that no note is taller than a page. */
  function normalizeText(text: string): string {
    return text
      .normalize('NFC')
      .replace(INVISIBLE_PATTERN, '')
      .replace(/[^\S\u00A0]+/g, ' ');
  }

  function replaceMissingGlyphs(text: string): string {
    return Array.from(text, (character) =>
      codePoints.has(character.codePointAt(0) ?? 0) ? character : MISSING_GLYPH,
    ).join('');
  }

  function setStyle({ font: name, size }: PrintStyle) {
    return pdf.font(name).fontSize(size);
  }

  function measureText(text: string, style: PrintStyle, width: number): number {
    const drawnText = replaceMissingGlyphs(normalizeText(text));
    return setStyle(style).heightOfString(drawnText, { width, lineGap: LINE_GAP });
  }

  /** Returns the y under the text. Where glyphs are missing, copying still gives the real text. */
  function drawText(text: string, style: PrintStyle, { x, y, width, align }: TextBox): number {
    const actualText = normalizeText(text);
    const drawnText = replaceMissingGlyphs(actualText);
    const isIncomplete = drawnText !== actualText;
    hasMissingGlyphs ||= isIncomplete;
    if (isIncomplete) pdf.markContent('Span', { actual: actualText });
    setStyle(style)
      .fillColor(style.color)
      .text(drawnText, x, y, { width, align, lineGap: LINE_GAP });
    if (isIncomplete) pdf.endMarkedContent();
    return pdf.y;
  }

  return {
    pdf,
    left: PAGE_MARGIN,
    width: pdf.page.width - 2 * PAGE_MARGIN,
    /** The lowest y of a page's content. */
    bottom: pdf.page.height - FOOTER_HEIGHT,
    measureText,
    drawText,
    hasMissingGlyphs: () => hasMissingGlyphs,
  };
}

export type PdfCanvas = ReturnType<typeof createPdfCanvas>;
