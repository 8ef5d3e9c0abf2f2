// @types/pdfkit does not cover this entry point.
declare module 'pdfkit/output' {
  /** Resolves with the file once `end` has been called on `pdf`. */
  export function toBytes(pdf: PDFKit.PDFDocument): Promise<Uint8Array>;
}
