import type { Project } from '@quoin/contract/projects';
import type { ComponentType } from 'react';
import { CalculationsTab } from '../calculations/CalculationsTab';
import { EstimatesTab } from '../estimates/EstimatesTab';
import type { Option } from '../option';
import { PhotosTab } from '../photos/PhotosTab';

interface ProjectTab extends Option {
  /** Draws one `ListBody` or `ScrollBody`. */
  Body: ComponentType<{ project: Project }>;
}

/** In the order shown. A tab's `value` is its `?tab=` in a link. */
export const PROJECT_TABS: ProjectTab[] = [
  { value: 'calculations', label: 'Calculations', Body: CalculationsTab },
  { value: 'estimates', label: 'Estimates', Body: EstimatesTab },
  { value: 'photos', label: 'Photos', Body: PhotosTab },
];
