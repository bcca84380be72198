import type { MarkupKind } from '@quoin/contract/markups';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/FieldFrame';
import { Notice } from '@/components/Notice';
import { ScrollBody } from '@/components/ScrollBody';
import { Segments } from '@/components/Segments';
import { contentOf, type Content } from '@/estimates/content';
import { kindsKeepingAmount } from '@/estimates/markups';
import type { VersionEditor } from '../WithVersion';
import { MARKUP_KIND_NAMES, optionsOf, percentText } from '../wording';

interface KindsQuestionProps extends VersionEditor {
  notice: ReactNode;
  onSave?: (changes: Partial<Content>) => void;
}

/** A guess could show the client a profit, or hide a tax, so nothing is chosen beforehand. */
export function KindsQuestion({ version, notice, onSave }: KindsQuestionProps) {
  const [kinds, setKinds] = useState<Partial<Record<number, MarkupKind>>>({});
  const saved = contentOf(version).markups;
  const markups = saved.map((markup, index) => ({ ...markup, kind: markup.kind ?? kinds[index] }));

  function obstacle() {
    if (!onSave) return 'An editor can do this, on the newest version.';
    return markups.every(({ kind }) => kind) ? undefined : 'Choose a kind for each.';
  }

  return (
    <ScrollBody
      footer={
        <Button
          label="Save and continue"
          disabledReason={obstacle()}
          onPress={() => onSave?.({ markups })}
        />
      }
    >
      {notice}
      <Notice
        tone="accent"
        icon="help-circle"
        title="What is each of these?"
        message="The client sees taxes and discounts. Mark-ups are hidden in the rates. The estimate’s total stays as it is."
      />
      {saved.map((markup, index) => {
        const label = `${markup.label}, ${percentText(markup)}`;
        return markup.kind ? null : (
          <FieldFrame key={index} label={label}>
            <Segments
              label={label}
              options={optionsOf(MARKUP_KIND_NAMES, kindsKeepingAmount(markup))}
              value={kinds[index]}
              onChange={(kind) => setKinds({ ...kinds, [index]: kind })}
            />
          </FieldFrame>
        );
      })}
    </ScrollBody>
  );
}
