import type { Section } from '@/estimates/content';
import type { Line } from '@/estimates/line';
import { AddLineSheet } from '../line/AddLineSheet';
import { ChangeLineSheet } from '../line/ChangeLineSheet';
import { LineFactsSheet } from '../line/LineFactsSheet';
import type { Editor } from '../WithEstimate';
import { CopySectionSheet } from './CopySectionSheet';
import { SectionMenu } from './SectionMenu';
import { SectionSheet } from './SectionSheet';

export type OpenSheet =
  | { name: 'line'; line: Line }
  | { name: 'sectionMenu'; section: Section }
  | { name: 'ownItem' | 'section'; section?: Section }
  | { name: 'copySection' };

interface LinesSheetProps {
  editor: Editor;
  sheet: OpenSheet;
  onOpen: (sheet: OpenSheet | undefined) => void;
}

/** Whichever sheet is open over an estimate's lines. */
export function LinesSheet({ editor, sheet, onOpen }: LinesSheetProps) {
  const shared = { ...editor, onClose: () => onOpen(undefined) };
  switch (sheet.name) {
    case 'line':
      return editor.canEdit ? (
        <ChangeLineSheet {...shared} line={sheet.line} />
      ) : (
        <LineFactsSheet
          {...shared}
          projectId={editor.project.id}
          line={sheet.line}
          rate={editor.prices.pricedOf(sheet.line)?.rate}
        />
      );
    case 'ownItem': {
      const section = sheet.section ?? editor.estimate.content.sections.at(-1);
      return <AddLineSheet {...shared} start={{ sectionId: section?.id }} />;
    }
    case 'section':
      return (
        <SectionSheet
          {...shared}
          section={sheet.section}
          onCopy={() => onOpen({ name: 'copySection' })}
        />
      );
    case 'sectionMenu':
      return (
        <SectionMenu
          {...shared}
          section={sheet.section}
          onOpen={(name) => onOpen({ ...sheet, name })}
        />
      );
    case 'copySection':
      return <CopySectionSheet {...shared} />;
  }
}
