import type { Category } from '@quoin/contract/attachments';
import type { Project } from '@quoin/contract/projects';
import { format, parse, subDays } from 'date-fns';
import { fileForm, type ApiClient } from '../apiClient';
import type { SampleFirm } from './firm';
import { brickCorner } from './pictures/brickwork';
import { concreteFrame, steelFrame } from './pictures/frames';
import { padFoundation, pipeTrench } from './pictures/groundworks';
import { deliveryNote, quotation } from './pictures/papers';

const CLEAR_SKY = ['#2f74c9', '#8dbcea', '#eef4f6'];
const MORNING_SKY = ['#6f8fbd', '#d9d3d6', '#ffd9a3'];

export async function addPhotos({ projects, editor, approver }: SampleFirm) {
  const daysAgo = (days: number) => subDays(new Date(), days);
  const dated = (days: number) => format(daysAgo(days), 'd MMMM yyyy');

  const visit =
    (author: ApiClient, project: Project, days: number) =>
    async (
      time: string,
      caption: string,
      jpeg: Promise<Buffer>,
      category: Category = 'progress',
    ) => {
      const takenAt = parse(time, 'HH:mm', daysAgo(days)).toISOString();
      const form = fileForm('photo.jpg', await jpeg, { category, caption, takenAt });
      await author.post(`/projects/${project.id}/attachments`, form);
    };

  const { wharf, school, pumping } = projects;
  const pour = visit(editor, wharf, 1);
  const walkRound = visit(approver, wharf, 1);
  const inspection = visit(editor, wharf, 4);
  await Promise.all([
    pour('15:40', 'Level 5 slab poured, column forms going up', concreteFrame(5, CLEAR_SKY)),
    walkRound('14:05', 'Sample corner with stone quoins', brickCorner()),
    walkRound('11:30', 'Kestrel’s price for the scaffold', quotation(dated(2)), 'quotation'),
    pour('09:25', 'Concrete ticket for the level 5 slab', deliveryNote(dated(1)), 'document'),
    inspection('13:10', 'Foul drain to MH4 before backfill', pipeTrench('#d0692f')),
    inspection('08:45', 'Pad F3 reinforcement before the pour', padFoundation()),
    visit(approver, wharf, 26)('08:20', 'Frame at level 3', concreteFrame(3, MORNING_SKY)),
    visit(editor, school, 2)('16:15', 'Hall portal frames and purlins', steelFrame()),
    visit(editor, pumping, 6)('10:50', 'Water main on its bedding', pipeTrench('#2f7fd0')),
  ]);
}
