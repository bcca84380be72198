import { getQuoteFile } from '@quoin/contract/endpoints/estimates';
import { groupBySection, type ExportFormat } from '@quoin/contract/estimates';
import type { Quote as QuoteReply } from '@quoin/contract/quotes';
import { useState, type ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/Button';
import { FieldFrame } from '@/components/FieldFrame';
import { ListBody } from '@/components/ListBody';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/SectionLabel';
import { Segments } from '@/components/Segments';
import { QueryContent } from '@/components/sync/QueryContent';
import { useShareWithRetry } from '@/components/sync/useShareWithRetry';
import { Text } from '@/components/Text';
import type { Content } from '@/estimates/content';
import { useQuote } from '@/estimates/useVersions';
import { joined } from '@/lib/joined';
import { formatMoney } from '@/lib/numbers';
import { useOnline } from '@/services/useServices';
import { GrandTotal } from '../GrandTotal';
import { MarkupList } from '../MarkupList';
import { SectionRow } from '../SectionRow';
import { NEEDS_CONNECTION } from '../ShareEstimate';
import { useMarking } from '../useMarking';
import type { VersionEditor } from '../WithVersion';
import { optionsOf, quantityText, rateText } from '../wording';
import { QuoteDetails } from './QuoteDetails';

interface QuoteProps extends VersionEditor {
  notice: ReactNode;
  /** Details that were typed here are not in this version yet. */
  isBehind: boolean;
  onSave?: (changes: Partial<Content>) => void;
}

const DETAILS = optionsOf({ lines: 'Full lines', sections: 'Section totals' });

function roundingText({ difference }: QuoteReply, total: string, currency: string) {
  const estimates = `the estimate’s ${formatMoney(total, currency)}`;
  if (Number(difference) === 0) return `The total is the same as ${estimates}.`;
  const size = formatMoney(difference.replace('-', ''), currency);
  return `The total is ${size} ${Number(difference) > 0 ? 'above' : 'below'} ${estimates}, as the selling rates are rounded.`;
}

export function Quote({ notice, isBehind, onSave, ...editor }: QuoteProps) {
  const { project, estimate, version, currency, canEdit } = editor;
  const { id, name, serverVersion } = version;
  const online = useOnline();
  const query = useQuote(version);
  const quote = query.data;
  const sharing = useShareWithRetry('Could not share the quote');
  const mark = useMarking(estimate);
  const [chosen, setChosen] = useState(version.quote.detail);
  const [sharedAs, setSharedAs] = useState<ExportFormat>();
  const detail = (version.sections.length > 0 && chosen) || 'lines';

  function share(type: ExportFormat) {
    setSharedAs(type);
    sharing.share({
      endpoint: getQuoteFile[type],
      call: { params: { id }, query: { version: serverVersion, detail } },
      type,
      title: joined(['Quote', version.quote.reference ?? project.code, name], ' '),
    });
  }

  const shareButton = (type: ExportFormat) => ({
    busy: sharing.isSharing && sharedAs === type,
    disabled: !online || !quote || isBehind,
    onPress: () => share(type),
  });
  const asksIfSent =
    sharedAs && !sharing.isSharing && canEdit && estimate.marks.sentVersion !== serverVersion;

  const header = (
    <>
      {notice}
      {!online && <Notice tone="warning" icon="cloud-offline" message={NEEDS_CONNECTION} />}
      <QuoteDetails
        details={version.quote}
        onSave={onSave && ((details) => onSave({ quote: { ...details, detail: chosen } }))}
      />
      {version.sections.length > 0 && (
        <FieldFrame label="The client sees">
          <Segments label="The client sees" options={DETAILS} value={detail} onChange={setChosen} />
        </FieldFrame>
      )}
      <SectionLabel>At selling rates</SectionLabel>
      <QueryContent query={query} what="the quote">
        {(priced) => (
          <>
            <MarkupList content={priced} totals={priced} currency={currency} />
            <Text variant="caption">{roundingText(priced, version.total, currency)}</Text>
          </>
        )}
      </QueryContent>
    </>
  );

  const footer = (
    <>
      {quote && <GrandTotal total={quote.total} currency={currency} />}
      {asksIfSent && (
        <Button
          variant="quiet"
          icon="paper-plane-outline"
          label={`Mark version ${serverVersion} as sent`}
          onPress={() => mark({ status: 'sent', sentVersion: serverVersion })}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label="XLSX"
          spokenLabel="Share XLSX"
          {...shareButton('xlsx')}
        />
        <Button icon="share-outline" label="Share PDF" {...shareButton('pdf')} />
      </ButtonRow>
    </>
  );

  const rows = groupBySection(quote ?? { sections: [], lines: [] }).flatMap(
    ({ section, lines }) => [
      ...(section ? [{ section, lineCount: lines.length }] : []),
      ...lines.filter(({ kind }) => detail === 'lines' || !section || kind === 'provisional'),
    ],
  );

  return (
    <ListBody
      header={header}
      footer={footer}
      data={rows}
      getItemType={(row) => ('section' in row ? 'section' : 'line')}
      renderItem={({ item }) =>
        'section' in item ? (
          <SectionRow {...item} totals={quote} currency={currency} />
        ) : (
          <ListRow
            title={item.description}
            subtitle={joined([
              item.kind === 'provisional' && 'Provisional sum',
              `${quantityText(item)} × ${rateText(item.rate, currency)}`,
            ])}
            figure={formatMoney(item.lineTotal, currency)}
          />
        )
      }
    />
  );
}
