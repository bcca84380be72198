import type { VersionComparison } from '@quoin/contract/estimates';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListBody } from '@/components/ListBody';
import { ListRow } from '@/components/ListRow';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionLabel } from '@/components/SectionLabel';
import { ChoiceField } from '@/components/sheets/ChoiceField';
import { QueryContent } from '@/components/sync/QueryContent';
import { useComparison, useVersions } from '@/estimates/useVersions';
import { joined } from '@/lib/joined';
import { formatMoney } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import type { VersionEditor } from '../WithVersion';
import { differenceText, savedText } from '../wording';
import { ComparedLine } from './ComparedLine';

interface ComparisonProps {
  editor: VersionEditor;
  footer: ReactNode;
}

const CAUSES: Record<keyof VersionComparison['causes'], string> = {
  quantities: 'Quantities',
  rates: 'Rates',
  added: 'Lines added',
  removed: 'Lines removed',
  markups: 'Mark-ups',
};

/** A version against any other, at first the one before it. */
export function Comparison({ editor, footer }: ComparisonProps) {
  const { version, estimate, currency } = editor;
  const number = version.serverVersion;
  const { versions, isWhole, ...query } = useVersions(estimate.saved ?? version);
  const others = versions.filter(({ serverVersion }) => serverVersion !== number);
  const [chosen, setChosen] = useState<number>();
  const other =
    chosen ??
    (others.find(({ serverVersion }) => serverVersion < number) ?? others[0])?.serverVersion;

  if (other === undefined) {
    return (
      <ScrollBody footer={footer}>
        <QueryContent query={{ ...query, data: isWhole || undefined }} what="the other versions">
          {() => (
            <EmptyState
              icon="git-compare-outline"
              title="Nothing to compare"
              message="This is the only version so far."
            />
          )}
        </QueryContent>
      </ScrollBody>
    );
  }
  return (
    <Changes editor={editor} footer={footer} other={other}>
      <ChoiceField
        label="Compare with"
        options={others.map((each) => ({
          value: String(each.serverVersion),
          label: `Version ${each.serverVersion}`,
          detail: joined([formatMoney(each.total, currency), savedText(each)]),
        }))}
        value={String(other)}
        onChange={(value) => setChosen(Number(value))}
      />
    </Changes>
  );
}

function Changes({
  editor: { version, currency },
  footer,
  other,
  children,
}: ComparisonProps & { other: number; children: ReactNode }) {
  const number = version.serverVersion;
  const query = useComparison(version, {
    from: Math.min(number, other),
    to: Math.max(number, other),
  });

  const summary = ({ from, to, causes, difference, lines }: VersionComparison) => (
    <>
      <Card rows label="Change in total">
        <ListRow
          title={`Version ${from.serverVersion}`}
          figure={formatMoney(from.total, currency)}
        />
        {(Object.keys(CAUSES) as (keyof typeof CAUSES)[])
          .filter((cause) => Number(causes[cause]) !== 0)
          .map((cause) => (
            <ListRow
              key={cause}
              title={CAUSES[cause]}
              figure={differenceText(causes[cause], currency)}
              figureTone="neutral"
            />
          ))}
        <ListRow
          title={`Version ${to.serverVersion}`}
          figure={formatMoney(to.total, currency)}
          figureNote={Number(difference) === 0 ? 'No change' : differenceText(difference, currency)}
          figureTone="accent"
        />
      </Card>
      <SectionLabel>
        {lines.length > 0
          ? plural(lines.length, 'line differs', 'lines differ')
          : 'No line differs'}
      </SectionLabel>
    </>
  );

  return (
    <ListBody
      footer={footer}
      header={
        <>
          {children}
          <QueryContent query={query} what="the comparison">
            {summary}
          </QueryContent>
        </>
      }
      data={query.data?.lines ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ComparedLine {...item} currency={currency} />}
    />
  );
}
