import * as accounts from './001-accounts';
import * as projects from './002-projects';
import * as calculations from './003-calculations';
import * as costBooks from './004-cost-books';
import * as estimates from './005-estimates';
import * as procurement from './006-procurement';
import * as budget from './007-budget';
import * as attachments from './008-attachments';
import * as assistant from './009-assistant';
import * as office from './010-office';
import * as costSearch from './011-cost-search';
import * as corrections from './012-corrections';
import * as projectLog from './013-project-log';
import * as jobs from './014-jobs';
import * as costEditions from './015-cost-editions';
import * as firm from './016-firm';
import * as calculationLinks from './017-calculation-links';
import * as awards from './018-awards';
import * as billTallies from './019-bill-tallies';
import * as estimateVersions from './020-estimate-versions';
import * as withdrawnUploads from './021-withdrawn-uploads';
import * as documents from './022-documents';
import * as signOffs from './023-sign-offs';
import * as forecast from './024-forecast';
import * as packs from './025-packs';
import * as deeds from './026-deeds';
import * as tendering from './027-tendering';
import * as inbox from './028-inbox';
import * as tenderedBills from './029-tendered-bills';

/** In the order that they apply. One that has been released never changes: add another. */
export const migrations: { name: string; sql: string }[] = [
  accounts,
  projects,
  calculations,
  costBooks,
  estimates,
  procurement,
  budget,
  attachments,
  assistant,
  office,
  costSearch,
  corrections,
  projectLog,
  jobs,
  costEditions,
  firm,
  calculationLinks,
  awards,
  billTallies,
  estimateVersions,
  withdrawnUploads,
  documents,
  signOffs,
  forecast,
  packs,
  deeds,
  tendering,
  inbox,
  tenderedBills,
];
