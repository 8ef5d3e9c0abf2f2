import { toBytes } from 'pdfkit/output';
import {
  processInChunks,
  reportProgress,
  scaleProgress,
  type ProgressListener,
} from '../domain/progress';
import { t } from '../i18n/translate';
import type { FontFiles } from '../services/fileService';
import { createPdfCanvas, type PdfCanvas } from './pdfCanvas';
import { PAGE_MARGIN, PRINT_COLORS, PRINT_STYLES } from './printStyles';
import { createTableWriter } from './tableWriter';
import type { Timesheet } from './timesheet';

const FIGURES_HEIGHT = 54;
const FIGURES_PADDING = 14;

/** Each is about 100 ms of work on an engine without a JIT. */
const MAX_ROWS_PER_CHUNK = 25;
const PAGES_PER_CHUNK = 25;

/** The progress at which each stage starts. The last one embeds the fonts and compresses the pages. */
const STAGE_FRACTIONS = {
  heading: 0.02,
  figures: 0.07,
  rows: 0.1,
  footnotes: 0.85,
  footers: 0.9,
  output: 0.95,
};

/** PDFKit shapes each distinct word once, so the first rows take ten times as long as later ones. */
function getChunkSize(writtenRowCount: number): number {
  return Math.min(MAX_ROWS_PER_CHUNK, 2 + Math.floor(writtenRowCount / 4));
}

/** Returns the y under the heading. */
function drawHeading({ left, width, drawText }: PdfCanvas, timesheet: Timesheet): number {
  const { subject, dates, createdText } = timesheet;
  const box = { x: left, y: PAGE_MARGIN, width };
  drawText(dates, PRINT_STYLES.heading, { ...box, y: box.y + 2, align: 'right' });
  drawText(createdText, PRINT_STYLES.caption, { ...box, y: box.y + 19, align: 'right' });
  const subjectY = drawText(t('timesheet.title'), PRINT_STYLES.title, box);
  return drawText(subject, PRINT_STYLES.subject, { ...box, y: subjectY + 2 });
}

/** Returns the y under the figures. */
function drawFigures({ pdf, left, width, drawText }: PdfCanvas, { figures }: Timesheet, y: number) {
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

  await reportProgress(onProgress, STAGE_FRACTIONS.heading);
  const figuresY = drawHeading(canvas, timesheet) + FIGURES_PADDING;
  await reportProgress(onProgress, STAGE_FRACTIONS.figures);
  const writer = createTableWriter(canvas, drawFigures(canvas, timesheet, figuresY));

  const onRowProgress = scaleProgress(onProgress, STAGE_FRACTIONS.rows, STAGE_FRACTIONS.footnotes);
  const rows = timesheet.tables.flatMap((table) => table.rows.map((row) => ({ table, row })));
  for (let index = 0; index < rows.length; index += getChunkSize(index)) {
    await reportProgress(onRowProgress, index / rows.length);
    const chunk = rows.slice(index, index + getChunkSize(index));
    for (const { table, row } of chunk) writer.writeRow(table, row, row === rows.at(-1)?.row);
  }

  await reportProgress(onProgress, STAGE_FRACTIONS.footnotes);
  const glyphNotes = canvas.hasMissingGlyphs() ? [t('timesheet.footnotes.missingGlyphs')] : [];
  writer.writeFootnotes([...timesheet.footnotes, ...glyphNotes]);
  // The app does not know the worker's name, which payroll needs.
  writer.writeBlankLines([t('timesheet.workerName'), t('timesheet.signature')]);

  await reportProgress(onProgress, STAGE_FRACTIONS.footers);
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
    scaleProgress(onProgress, STAGE_FRACTIONS.footers, STAGE_FRACTIONS.output),
    PAGES_PER_CHUNK,
  );

  await reportProgress(onProgress, STAGE_FRACTIONS.output);
  pdf.end();
  return bytes;
}
