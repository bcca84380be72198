import PDFDocument from 'pdfkit';
import { PageContent } from './pageContent';

/** Spares PDFKit work that adds up over thousands of lines. */
export class BatchedDocument extends PDFDocument {
  private content = new PageContent();
  private isPlacing = false;

  /** PDFKit would make a buffer of each instruction. */
  override addContent(instruction: string) {
    if (this.isPlacing) this.content.addOfText(instruction, this.page.height);
    else this.content.add(instruction);
    return this;
  }

  /** Call it after drawing each page. */
  finishPage() {
    super.addContent(this.content.finish());
    this.content = new PageContent();
  }

  /** Draws one line from its baseline. PDFKit would measure it twice, only to move its cursor. */
  placeText(text: string, x: number, y: number) {
    this.isPlacing = true;
    this.text(text, x, y, { lineBreak: false, baseline: 'alphabetic' });
    this.isPlacing = false;
  }

  // PDFKit turns the page over for each run of text and back again, which `PageContent` leaves out.
  override save() {
    return this.isPlacing ? this : super.save();
  }

  override transform(...matrix: Parameters<PDFKit.PDFDocument['transform']>) {
    return this.isPlacing ? this : super.transform(...matrix);
  }

  override restore() {
    return this.isPlacing ? this : super.restore();
  }

  override widthOfString(text: string, options?: PDFKit.Mixins.TextOptions) {
    return this.isPlacing ? 0 : super.widthOfString(text, options);
  }
}
