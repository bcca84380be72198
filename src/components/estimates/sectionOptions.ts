import type { Option } from '@/components/option';
import type { Section } from '@/estimates/content';

/** An empty value stands for no section. */
export function sectionOptions(sections: Section[]): Option[] {
  return [
    { value: '', label: 'No section' },
    ...sections.map(({ id, name, costCode }) => ({
      value: id,
      label: name,
      detail: costCode ?? undefined,
    })),
  ];
}
