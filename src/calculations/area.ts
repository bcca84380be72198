import { calculationKind, currentRevisionKind } from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';
import { changeWrite } from './changeWrite';
import { nationalChoicesWrite } from './nationalChoicesWrite';
import { revisionWrite } from './revisionWrite';
import { signOffWrite } from './signOffWrite';
import { updateWrite } from './updateWrite';
import { findableCalculations } from './search';

export const calculations: Area = {
  records: [{ kind: calculationKind }, { kind: currentRevisionKind, apart: true }],
  writes: [revisionWrite, changeWrite, updateWrite, nationalChoicesWrite, signOffWrite],
  search: { Calculations: findableCalculations },
};
