import type { CalcLink } from '@quoin/contract/calcLinks';
import type { CalcInput } from '@quoin/contract/calculations';
import { CALC_TYPES } from '@quoin/engine/library';
import { useState } from 'react';
import { NOT_SYNCED } from '@/calculations/edits';
import { linkOffers, suits } from '@quoin/contract/linkOffers';
import type { Listed } from '@/calculations/listing';
import { useResults } from '@/calculations/useEngine';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetItem } from '@/components/sheets/SheetItem';
import { Text } from '@/components/Text';
import { matchesSearch } from '@quoin/contract/matchesSearch';
import { TrialBadge } from '../badges';
import { NoAnswer } from '../NoAnswer';
import { quantityText, valueText } from '../wording';

/** No input's key: the user is asked which. */
export const ANY_INPUT = '*';

const MOST_LISTED = 12;

interface LinkSheetsProps {
  inputKey: string;
  fields: CalcInput[];
  links: CalcLink[];
  sources: Listed[];
  onLink: (added: CalcLink[]) => void;
  onClose: () => void;
}

/** A type that this app does not know may give anything. */
function mayGive({ type }: Listed, field: CalcInput) {
  const steps = CALC_TYPES.find((one) => one.type === type)?.steps;
  return steps?.some((step) => step.key && suits(field, step)) ?? true;
}

/** Asks in turn for the input, the calculation that it draws on, and which of its results. */
export function LinkSheets(props: LinkSheetsProps) {
  const { fields, sources, onClose } = props;
  const [inputKey, setInputKey] = useState(props.inputKey);
  const [sourceId, setSourceId] = useState<string>();
  const field = fields.find(({ key }) => key === inputKey);
  const source = sources.find(({ id }) => id === sourceId);

  if (!field) {
    return (
      <Sheet title="Link an input" subtitle="Which takes a result?" onClose={onClose}>
        {fields
          .filter(({ value }) => typeof value === 'number')
          .map((one) => (
            <SheetItem
              key={one.key}
              icon="link"
              label={one.label}
              detail={valueText(one)}
              onPress={() => setInputKey(one.key)}
            />
          ))}
      </Sheet>
    );
  }
  return (
    <Sheet
      key={sourceId ?? inputKey}
      title={field.label}
      subtitle={source ? `From ${source.title}` : 'From which calculation?'}
      onClose={onClose}
    >
      {source ? (
        <>
          <Offers {...props} field={field} source={source} />
          <Button variant="quiet" label="Choose another" onPress={() => setSourceId(undefined)} />
        </>
      ) : (
        <SourceList field={field} sources={sources} onChoose={setSourceId} />
      )}
    </Sheet>
  );
}

interface SourceListProps {
  field: CalcInput;
  sources: Listed[];
  onChoose: (id: string) => void;
}

function SourceList({ field, sources, onChoose }: SourceListProps) {
  const [search, setSearch] = useState('');
  // What stands above a member has usually been worked out just before it.
  const fitting = sources.filter((one) => mayGive(one, field)).reverse();
  const found = fitting.filter((one) => matchesSearch(`${one.title} ${one.typeName}`, search));
  if (fitting.length === 0) {
    const wanted = `${field.load ? `${field.load} load` : 'result'} in ${field.unit || 'no unit'}`;
    return <Notice message={`No calculation that could stand above this one gives a ${wanted}.`} />;
  }
  return (
    <>
      {fitting.length > MOST_LISTED && (
        <SearchField label="Search calculations" value={search} onChangeText={setSearch} />
      )}
      {found.slice(0, MOST_LISTED).map(({ id, title, typeName }) => (
        <SheetItem
          key={id}
          icon="calculator-outline"
          label={title}
          detail={typeName}
          onPress={() => onChoose(id)}
        />
      ))}
      {found.length > MOST_LISTED && <Text variant="caption">Search for the earlier ones.</Text>}
      {found.length === 0 && <Text variant="caption">No calculation matches.</Text>}
    </>
  );
}

type OffersProps = LinkSheetsProps & { field: CalcInput; source: Listed };

function Offers({ field, source, onLink, onClose, ...form }: OffersProps) {
  const worked = useResults(source);
  if (!worked.answer) return <NoAnswer worked={worked} />;

  const { number: revision, results } = worked.answer;
  const { id: calculationId, title } = source;
  const offers = linkOffers(field, form, { calculationId, title, revision, results });
  return (
    <>
      {revision === NOT_SYNCED && <TrialBadge />}
      {offers.length === 0 && <Notice message="It has nothing more that this input can take." />}
      {offers.map(({ key, links, problem }) => (
        <SheetItem
          key={key}
          icon="link"
          label={links.map(quantityText).join(' and ')}
          detail={links.map(({ label }) => label).join('\n')}
          disabledReason={problem}
          onPress={() => {
            onLink(links);
            onClose();
          }}
        />
      ))}
    </>
  );
}
