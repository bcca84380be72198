import type { Project } from '@quoin/contract/projects';
import type { ComponentType } from 'react';
import type { ProjectTabName } from '@/projects/links';
import { BoqTab } from '../boq/BoqTab';
import { BudgetTab } from '../budget/BudgetTab';
import { CalculationsTab } from '../calculations/CalculationsTab';
import { DocumentsTab } from '../documents/DocumentsTab';
import { EstimatesTab } from '../estimates/EstimatesTab';
import type { IconName } from '../Icon';
import type { Option } from '../option';
import { PhotosTab } from '../photos/PhotosTab';
import { QuotationsTab } from '../quotations/QuotationsTab';

export interface ProjectTab extends Option<ProjectTabName> {
  icon: IconName;
  /** Set where the list leads to a detail, which a tablet shows beside it. */
  prompt?: string;
  /** Draws one `ListBody` or `ScrollBody`. */
  Body: ComponentType<{ project: Project }>;
}

/** In the order shown. A tab's `value` is its `?tab=` in a link. */
export const PROJECT_TABS: [ProjectTab, ...ProjectTab[]] = [
  {
    value: 'calculations',
    label: 'Calculations',
    icon: 'calculator-outline',
    prompt: 'A calculation opens here.',
    Body: CalculationsTab,
  },
  {
    value: 'estimates',
    label: 'Estimates',
    icon: 'receipt-outline',
    prompt: 'An estimate opens here.',
    Body: EstimatesTab,
  },
  { value: 'boq', label: 'BOQ', icon: 'list-outline', Body: BoqTab },
  {
    value: 'quotations',
    label: 'Quotations',
    icon: 'pricetags-outline',
    prompt: 'A package’s quotations are compared here.',
    Body: QuotationsTab,
  },
  {
    value: 'budget',
    label: 'Budget',
    icon: 'bar-chart-outline',
    prompt: 'A cost code opens here.',
    Body: BudgetTab,
  },
  {
    value: 'documents',
    label: 'Documents',
    icon: 'documents-outline',
    prompt: 'A document opens here.',
    Body: DocumentsTab,
  },
  { value: 'photos', label: 'Photos', icon: 'images-outline', Body: PhotosTab },
];

export const tabNamed = (name?: string) =>
  PROJECT_TABS.find(({ value }) => value === name) ?? PROJECT_TABS[0];
