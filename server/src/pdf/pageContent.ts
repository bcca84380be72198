/** Operators whose effect lasts until they are used again: colours, line width and font. */
const SETTINGS = new Set(['cs', 'CS', 'scn', 'SCN', 'w', 'Tf']);
const PATH_PARTS = new Set(['m', 'l', 'c', 'v', 're']);

/** A tenth of a point is finer than a dot at 600 dpi. */
const STEPS_IN_A_POINT = 10;
const STEPS_IN_A_SETTING = 1000;

const operatorOf = (instruction: string) => instruction.slice(instruction.lastIndexOf(' ') + 1);

const rounded = (instruction: string, steps: number) =>
  instruction.replace(/\d+\.\d\d+/g, (number) => `${Math.round(steps * Number(number)) / steps}`);

const inPoints = (x: number, y: number) => `${x / STEPS_IN_A_POINT} ${y / STEPS_IN_A_POINT}`;

/**
 * One page's instructions (ISO 32000, chapters 8 and 9), in a third of the room that PDFKit gives
 * them. It repeats every setting, writes 17 digits, and opens a text object for each run of text.
 */
export class PageContent {
  private readonly instructions: string[] = [];
  private readonly settings = new Map<string, string>();
  /** While a text object is open, where its last run began, in steps from the top left. */
  private origin?: { x: number; y: number };

  add(instruction: string) {
    const operator = operatorOf(instruction);
    if (SETTINGS.has(operator)) return this.set(operator, instruction);
    this.endText();
    if (operator === 'Q') this.settings.clear();
    this.instructions.push(
      PATH_PARTS.has(operator) ? rounded(instruction, STEPS_IN_A_POINT) : instruction,
    );
  }

  /** Of the instructions that draw a run of text, only its font, place and glyphs are kept. */
  addOfText(instruction: string, pageHeight: number) {
    if (instruction.endsWith('Tf')) this.set('Tf', instruction);
    else if (instruction.endsWith('TJ')) this.instructions.push(instruction);
    else if (instruction.endsWith('Tm')) {
      const [, , , , x, fromBottom] = instruction.split(' ');
      this.startRun(Number(x), pageHeight - Number(fromBottom));
    }
  }

  finish() {
    this.endText();
    return Buffer.from(this.instructions.join('\n'), 'latin1');
  }

  private set(operator: string, instruction: string) {
    if (this.settings.get(operator) === instruction) return;
    this.settings.set(operator, instruction);
    this.instructions.push(rounded(instruction, STEPS_IN_A_SETTING));
  }

  /** PDFKit's y runs down the page, so text is turned back over to stand upright. */
  private startRun(left: number, baseline: number) {
    const x = Math.round(STEPS_IN_A_POINT * left);
    const y = Math.round(STEPS_IN_A_POINT * baseline);
    const { origin } = this;
    this.instructions.push(
      origin ? `${inPoints(x - origin.x, origin.y - y)} Td` : `BT 1 0 0 -1 ${inPoints(x, y)} Tm`,
    );
    this.origin = { x, y };
  }

  private endText() {
    if (this.origin) this.instructions.push('ET');
    this.origin = undefined;
  }
}
