import { Notice } from '@/components/Notice';
import { toast } from '@/components/Toast';
import { bookChanges, repriced } from '@/estimates/pricedLines';
import { plural } from '@/lib/plural';
import type { Editor } from '../WithEstimate';

export function RatesNotice({
  estimate: { content, change },
  prices: { pricedOf },
  canEdit,
}: Editor) {
  const changes = content.lines.flatMap((line) => bookChanges(pricedOf(line)));
  const moved = changes.filter(({ kind }) => kind === 'rate').length;

  function reprice() {
    change(({ lines }) => ({ lines: lines.map((line) => repriced(line, pricedOf(line))) }));
    toast(`Took ${plural(moved, 'new rate')}`);
  }

  if (moved === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="swap-vertical"
      title={`${plural(moved, 'rate has', 'rates have')} moved in the cost book`}
      action={canEdit ? { label: 'Reprice at today’s rates', onPress: reprice } : undefined}
    />
  );
}
