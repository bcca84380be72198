import type { EstimateStatus } from '@quoin/contract/estimates';
import type { Option } from '@/components/option';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { useAsOpened, type OpenEstimate } from '@/estimates/useEstimates';
import { useMarking } from './useMarking';

/** Each choice names its version, so that one saved before the mark arrives cannot take its place. */
export function StatusSheet({
  estimate,
  onClose,
}: {
  estimate: OpenEstimate;
  onClose: () => void;
}) {
  const { saved, marks } = useAsOpened(estimate);
  const mark = useMarking(estimate);
  const newest = saved?.serverVersion;
  const withClient = marks.sentVersion ?? newest;
  const versions = { draft: undefined, sent: newest, won: withClient, lost: withClient };
  const options: Option<EstimateStatus>[] = [
    { value: 'draft', label: 'Draft', detail: 'The client has no version of it' },
    { value: 'sent', label: 'Sent', detail: `The client has version ${newest}` },
    { value: 'won', label: 'Won', detail: `The client accepted version ${withClient}` },
    { value: 'lost', label: 'Lost', detail: `The client turned down version ${withClient}` },
  ];
  return (
    <OptionSheet
      title="Status"
      options={options}
      value={marks.status}
      onChange={(status) => mark({ status, sentVersion: versions[status] })}
      onClose={onClose}
    />
  );
}
