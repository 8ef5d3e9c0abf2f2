import { toBytes } from 'pdfkit/output';
import { processInChunks, type ProgressListener } from '../domain/progress';
import { t } from '../i18n/translate';
import type { FontFiles } from '../services/fileService';
import { createPdfCanvas, type PdfCanvas } from './pdfCanvas';
import { PAGE_MARGIN, PRINT_COLORS, PRINT_STYLES } from './printStyles';
import { createTableWriter } from './tableWriter';
import type { Timesheet } from './timesheet';

const FIGURES_HEIGHT = 54;
const FIGURES_PADDING = 14;

/** Each is about 100 ms of work on an engine without a JIT. */
const ROWS_PER_CHUNK = 25;
const PAGES_PER_CHUNK = 25;

/** The share of the time that the rows take. The rest numbers and compresses the pages. */
const ROWS_SHARE = 0.9;

/** Returns the y under the heading. */
function drawHeading({ pdf, left, width, drawText }: PdfCanvas, timesheet: Timesheet): number {
  const { subject, dates, createdText, figures } = timesheet;
  const box = { x: left, y: PAGE_MARGIN, width };
  drawText(dates, PRINT_STYLES.heading, { ...box, y: box.y + 2, align: 'right' });
  drawText(createdText, PRINT_STYLES.caption, { ...box, y: box.y + 19, align: 'right' });
  const subjectY = drawText(t('timesheet.title'), PRINT_STYLES.title, box);
  const y = drawText(subject, PRINT_STYLES.subject, { ...box, y: subjectY + 2 }) + FIGURES_PADDING;

  pdf.roundedRect(left, y, width, FIGURES_HEIGHT, 8).fill(PRINT_COLORS.fill);
  const figureWidth = (width - FIGURES_PADDING) / figures.length;
  figures.forEach(({ label, value }, index) => {
    const x = left + FIGURES_PADDING + index * figureWidth;
    drawText(label, PRINT_STYLES.caption, { x, y: y + 12, width: figureWidth });
    drawText(value, PRINT_STYLES.figure, { x, y: y + 25, width: figureWidth });
  });
  return y + FIGURES_HEIGHT;
}

/** This module imports the PDF library, so it is loaded with `import()` and never at start-up. */
export async function renderTimesheetPdf(
  timesheet: Timesheet,
  fonts: FontFiles,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const title = `${t('timesheet.title')} · ${timesheet.dates}`;
  const canvas = createPdfCanvas(fonts, {
    size: timesheet.paperSize,
    pdfVersion: '1.5',
    lang: 'en',
    info: { Title: title, Creator: t('common.appName') },
  });
  const { pdf, left, width, bottom, drawText } = canvas;
  const bytes = toBytes(pdf);

  const writer = createTableWriter(canvas, drawHeading(canvas, timesheet));
  await processInChunks(
    timesheet.tables.flatMap((table) => table.rows.map((row) => ({ table, row }))),
    (chunk) => chunk.forEach(({ table, row }) => writer.writeRow(table, row)),
    (fraction) => onProgress(fraction * ROWS_SHARE),
    ROWS_PER_CHUNK,
  );
  const glyphNotes = canvas.hasMissingGlyphs() ? [t('timesheet.footnotes.missingGlyphs')] : [];
  writer.writeFootnotes([...timesheet.footnotes, ...glyphNotes]);
  // The app does not know the worker's name, which payroll needs.
  writer.writeBlankLines([t('timesheet.workerName'), t('timesheet.signature')]);

  const pageCount = pdf.bufferedPageRange().count;
  const footerBox = { x: left, y: bottom + 18, width };
  function drawFooter(pageIndex: number) {
    pdf.switchToPage(pageIndex);
    drawText(`${t('common.appName')} · ${title}`, PRINT_STYLES.caption, footerBox);
    const pageText = t('timesheet.page', { page: pageIndex + 1, pageCount });
    drawText(pageText, PRINT_STYLES.caption, { ...footerBox, align: 'right' });
  }
  await processInChunks(
    Array.from({ length: pageCount }, (_, index) => index),
    (pageIndexes) => pageIndexes.forEach(drawFooter),
    (fraction) => onProgress(ROWS_SHARE + fraction * (1 - ROWS_SHARE)),
    PAGES_PER_CHUNK,
  );
  pdf.end();
  return bytes;
}
