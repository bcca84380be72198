import { LoadingState } from '@/components/LoadingState';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { toast } from '@/components/Toast';
import { withSectionCopied } from '@/estimates/arranging';
import { usedSections } from '@/estimates/usedBefore';
import { useHeldEstimates } from '@/estimates/useHeldEstimates';
import { plural } from '@/lib/plural';
import { useDevice } from '@/services/useServices';
import type { Editor } from '../WithEstimate';

const TITLE = 'Copy a section';

export function CopySectionSheet({ project, estimate, onClose }: Editor & { onClose: () => void }) {
  const { ids } = useDevice();
  const sources = useHeldEstimates(project, usedSections).data;

  function copy(chosen: string) {
    const source = sources?.find(({ key }) => key === chosen);
    if (!source) return;
    estimate.change((all) => withSectionCopied(all, source, ids.uuid));
    toast(`Copied ${plural(source.lines.length, 'line')}`);
  }

  if (!sources?.length) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        {sources ? (
          <Text>This phone holds no saved estimate to copy from. Open a project that has one.</Text>
        ) : (
          <LoadingState label="Reading the estimates on this phone" />
        )}
      </Sheet>
    );
  }
  return (
    <OptionSheet
      title={TITLE}
      subtitle="With its quantities and its rates, which you can then reprice."
      options={sources.map(({ key, section, lines, source }) => ({
        value: key,
        label: section.name,
        detail: `${plural(lines.length, 'line')} · ${source}`,
      }))}
      onChange={copy}
      onClose={onClose}
    />
  );
}
