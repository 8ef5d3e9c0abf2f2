import { sumBy } from '../domain/collections';
import { t } from '../i18n/translate';
import type { PdfCanvas } from './pdfCanvas';
import { PAGE_MARGIN, PRINT_COLORS, PRINT_STYLES, type PrintStyle } from './printStyles';
import type { Table, TableRow } from './timesheet';

const CELL_PADDING = 6;
const TABLE_GAP = 22;

/** A table's title and column titles. */
const HEADER_HEIGHT = 42;
/** The room to write in above a blank line. */
const WRITING_HEIGHT = 46;
/** Four lines of footnotes, and the blank lines under them. */
const CLOSING_HEIGHT = 2 * TABLE_GAP + 45 + WRITING_HEIGHT;

/** Writes rows down the pages from `startY`. A row is never split, and each page repeats the titles. */
export function createTableWriter(canvas: PdfCanvas, startY: number) {
  const { pdf, left, width, bottom, measureText, drawText } = canvas;
  const innerWidth = width - 2 * CELL_PADDING;
  let y = startY;
  let currentTable: Table | null = null;

  function getCellBoxes({ columns }: Table) {
    const unitWidth = innerWidth / sumBy(columns, ({ weight }) => weight);
    return columns.map(({ weight, align }, index) => ({
      x: left + CELL_PADDING + unitWidth * sumBy(columns.slice(0, index), (other) => other.weight),
      width: unitWidth * weight,
      align,
    }));
  }

  function drawCells(table: Table, cells: string[], style: PrintStyle, top: number) {
    getCellBoxes(table).forEach((box, index) => {
      if (cells[index]) drawText(cells[index], style, { ...box, y: top });
    });
  }

  function drawRule(color: string, x = left, ruleWidth = width) {
    pdf
      .moveTo(x, y)
      .lineTo(x + ruleWidth, y)
      .lineWidth(0.6)
      .stroke(color);
  }

  function drawHeader(table: Table, title: string) {
    drawText(title, PRINT_STYLES.heading, { x: left, y, width });
    const titles = table.columns.map((column) => column.title);
    y += HEADER_HEIGHT;
    drawCells(table, titles, PRINT_STYLES.columnTitle, y - 16);
    drawRule(PRINT_COLORS.secondary);
  }

  /** Starts a new page unless `height` fits on this one, and returns whether it did. */
  function ensureSpace(height: number): boolean {
    if (y + height <= bottom) return false;
    pdf.addPage();
    y = PAGE_MARGIN;
    return true;
  }

  /** The last row keeps the footnotes and the signature on its page. */
  function writeRow(table: Table, { cells, details = [], isTotal }: TableRow, isLast: boolean) {
    const style = isTotal ? PRINT_STYLES.total : PRINT_STYLES.cell;
    const boxes = getCellBoxes(table);
    const detailX = boxes[1]?.x ?? left;
    const detailWidth = left + CELL_PADDING + innerWidth - detailX;
    const cellHeight = Math.max(
      ...boxes.map((box, index) => measureText(cells[index] ?? '', style, box.width)),
    );
    const detailHeight = sumBy(details, (line) =>
      measureText(line, PRINT_STYLES.caption, detailWidth),
    );
    const height = cellHeight + detailHeight + 2 * CELL_PADDING - 1;
    const requiredHeight = height + (isLast ? CLOSING_HEIGHT : 0);

    if (table !== currentTable) {
      currentTable = table;
      y += TABLE_GAP;
      ensureSpace(HEADER_HEIGHT + requiredHeight);
      drawHeader(table, table.title);
    } else if (ensureSpace(requiredHeight)) {
      drawHeader(table, t('timesheet.continued', { title: table.title }));
    }

    if (isTotal) pdf.rect(left, y, width, height).fill(PRINT_COLORS.fill);
    drawCells(table, cells, style, y + CELL_PADDING);
    let detailY = y + CELL_PADDING + cellHeight;
    for (const line of details) {
      detailY = drawText(line, PRINT_STYLES.caption, {
        x: detailX,
        y: detailY,
        width: detailWidth,
      });
    }
    y += height;
    if (!isTotal) drawRule(PRINT_COLORS.rule);
  }

  function writeFootnotes(footnotes: string[]) {
    y += TABLE_GAP;
    ensureSpace(sumBy(footnotes, (text) => measureText(text, PRINT_STYLES.caption, width)));
    for (const text of footnotes) {
      y = drawText(text, PRINT_STYLES.caption, { x: left, y, width });
    }
  }

  /** One line to write on for each of `labels`, side by side. */
  function writeBlankLines(labels: string[]) {
    ensureSpace(WRITING_HEIGHT + TABLE_GAP);
    y += WRITING_HEIGHT;
    const lineWidth = (width - TABLE_GAP * (labels.length - 1)) / labels.length;
    labels.forEach((label, index) => {
      const x = left + index * (lineWidth + TABLE_GAP);
      drawRule(PRINT_COLORS.secondary, x, lineWidth);
      drawText(label, PRINT_STYLES.caption, { x, y: y + CELL_PADDING, width: lineWidth });
    });
  }

  return { writeRow, writeFootnotes, writeBlankLines };
}
