import { Notice } from '@/components/Notice';
import { plural } from '@/lib/plural';
import type { Editor } from './WithEstimate';

export function RatesNotice({ estimate: { content, saveState, change }, prices, canEdit }: Editor) {
  const count = (kind: string) =>
    content.lines.filter((line) => prices.figuresOf(line).bookChange?.kind === kind).length;
  const setReprice = (label: string, reprice: boolean) =>
    canEdit ? { label, onPress: () => change(() => ({ reprice })) } : undefined;

  if (content.reprice) {
    const left = count('unit');
    return (
      <Notice
        tone="accent"
        icon="swap-vertical"
        title="Repriced at today’s rates"
        message={
          left > 0
            ? `${plural(left, 'line keeps its', 'lines keep their')} rate, as the unit has changed.`
            : undefined
        }
        action={saveState === 'pending' ? undefined : setReprice('Keep the saved rates', false)}
      />
    );
  }
  const moved = count('rate');
  if (moved === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="swap-vertical"
      title={`${plural(moved, 'rate has', 'rates have')} moved in the cost book`}
      action={setReprice('Reprice at today’s rates', true)}
    />
  );
}
