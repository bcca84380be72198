import type { InboxKind } from '@quoin/contract/inbox';
import type { Tone } from '@/theme';
import type { IconName } from '../Icon';

interface KindLook {
  icon: IconName;
  tone: Tone;
  /** Follows a count on a project's card. */
  counted: [one: string, several?: string];
}

export const KIND_LOOKS: Record<InboxKind, KindLook> = {
  quotationLapsing: { icon: 'hourglass-outline', tone: 'warning', counted: ['lapsing'] },
  calculationToCheck: { icon: 'checkmark-done-outline', tone: 'accent', counted: ['to check'] },
  calculationReturned: { icon: 'arrow-undo-outline', tone: 'danger', counted: ['returned'] },
  calculationOutOfDate: { icon: 'git-network-outline', tone: 'warning', counted: ['out of date'] },
  variationToDecide: {
    icon: 'swap-vertical',
    tone: 'accent',
    counted: ['variation', 'variations'],
  },
  packageToDecide: { icon: 'pricetags-outline', tone: 'accent', counted: ['package', 'packages'] },
  billRowsToDecide: { icon: 'list-outline', tone: 'accent', counted: ['bill row', 'bill rows'] },
  costCodeOver: { icon: 'trending-up', tone: 'danger', counted: ['code over', 'codes over'] },
  openDefect: { icon: 'flag-outline', tone: 'danger', counted: ['defect', 'defects'] },
};
