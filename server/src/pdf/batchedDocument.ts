import PDFDocument from 'pdfkit';

/** Spares PDFKit work that adds up over thousands of lines. */
export class BatchedDocument extends PDFDocument {
  private instructions: string[] = [];
  private isPlacing = false;

  /** PDFKit would make a buffer of each instruction. */
  override addContent(instruction: string) {
    this.instructions.push(instruction);
    return this;
  }

  /** Call it after drawing each page. */
  finishPage() {
    super.addContent(Buffer.from(this.instructions.splice(0).join('\n'), 'latin1'));
  }

  /** Draws one line from its baseline. PDFKit would measure it twice, only to move its cursor. */
  placeText(text: string, x: number, y: number) {
    this.isPlacing = true;
    this.text(text, x, y, { lineBreak: false, baseline: 'alphabetic' });
    this.isPlacing = false;
  }

  override widthOfString(text: string, options?: PDFKit.Mixins.TextOptions) {
    return this.isPlacing ? 0 : super.widthOfString(text, options);
  }
}
