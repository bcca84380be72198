import type { Project } from '@quoin/contract/projects';
import type { ComponentType } from 'react';
import type { ProjectTabName } from '@/projects/links';
import { BoqTab } from '../boq/BoqTab';
import { BudgetTab } from '../budget/BudgetTab';
import { CalculationsTab } from '../calculations/CalculationsTab';
import { EstimatesTab } from '../estimates/EstimatesTab';
import type { Option } from '../option';
import { PhotosTab } from '../photos/PhotosTab';
import { QuotationsTab } from '../quotations/QuotationsTab';

interface ProjectTab extends Option<ProjectTabName> {
  /** Draws one `ListBody` or `ScrollBody`. */
  Body: ComponentType<{ project: Project }>;
}

/** In the order shown. A tab's `value` is its `?tab=` in a link. */
export const PROJECT_TABS: [ProjectTab, ...ProjectTab[]] = [
  { value: 'calculations', label: 'Calculations', Body: CalculationsTab },
  { value: 'estimates', label: 'Estimates', Body: EstimatesTab },
  { value: 'boq', label: 'BOQ', Body: BoqTab },
  { value: 'quotations', label: 'Quotations', Body: QuotationsTab },
  { value: 'budget', label: 'Budget', Body: BudgetTab },
  { value: 'photos', label: 'Photos', Body: PhotosTab },
];
