import PDFDocument from 'pdfkit';

/** PDFKit makes a buffer of each drawing instruction, and a full page has thousands. */
export class BatchedDocument extends PDFDocument {
  private instructions: string[] = [];

  override addContent(instruction: string) {
    this.instructions.push(instruction);
    return this;
  }

  /** Call it after drawing each page. */
  finishPage() {
    super.addContent(this.instructions.splice(0).join('\n'));
  }
}
