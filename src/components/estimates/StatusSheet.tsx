import { OptionSheet } from '@/components/sheets/OptionSheet';
import type { Marks } from '@/estimates/markWrite';
import { useAsOpened, type OpenEstimate } from '@/estimates/useEstimates';
import { useMarking } from './useMarking';

const DRAFT = {
  status: 'draft',
  sentVersion: undefined,
  label: 'Draft',
  detail: 'The client has no version of it',
} as const;

const WITH_CLIENT = [
  { status: 'sent', label: 'Sent', deed: 'has' },
  { status: 'won', label: 'Won', deed: 'accepted' },
  { status: 'lost', label: 'Lost', deed: 'turned down' },
] as const;

const keyOf = ({ status, sentVersion }: Partial<Marks>) =>
  status === 'draft' ? status : `${status} ${sentVersion}`;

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
  // The client may have answered the version that was marked as sent, or a newer one.
  const versions = [...new Set([marks.sentVersion ?? newest, newest])];
  const choices = [
    DRAFT,
    ...WITH_CLIENT.flatMap(({ status, label, deed }) =>
      versions.map((sentVersion) => ({
        ...{ status, label, sentVersion },
        detail: `The client ${deed} version ${sentVersion}`,
      })),
    ),
  ].map((choice) => ({ ...choice, value: keyOf(choice) }));

  function choose(chosen: string) {
    const { status, sentVersion } = choices.find(({ value }) => value === chosen)!;
    void mark({ status, sentVersion });
  }

  return (
    <OptionSheet
      title="Status"
      options={choices}
      value={keyOf(marks)}
      onChange={choose}
      onClose={onClose}
    />
  );
}
