import { netQuantity, rowQuantity, type DimensionRow } from '@quoin/contract/dimensions';
import { documentName } from '@quoin/contract/documents';
import type { Href } from 'expo-router';
import { Fragment } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { documentLink } from '@/documents/links';
import { useRowSources } from '@/estimates/useRowSources';
import { joined } from '@/lib/joined';
import { formatDecimal } from '@/lib/numbers';
import { DrawingFlags } from '../DrawingFlags';
import { rowText } from '../wording';

/** Where measured rows came from, and the way there. */
export interface Drawings {
  projectId: string;
  onOpen?: (link: Href) => void;
}

interface DimensionListProps {
  rows: DimensionRow[];
  unit: string;
  drawings: Drawings;
  onPress?: (index: number) => void;
  onChange?: (rows: DimensionRow[]) => void;
}

export function DimensionList({ rows, unit, drawings, onPress, onChange }: DimensionListProps) {
  const { projectId, onOpen } = drawings;
  const findSource = useRowSources(projectId);
  const net = netQuantity(rows);

  function renderRow(row: DimensionRow, index: number) {
    const { measurement, document, newFigure } = findSource(row) ?? {};
    const title = row.label || `Row ${index + 1}`;
    const figures = joined([row.deduct && 'Deduct', rowText(row)], ' ');
    const link =
      measurement &&
      documentLink(projectId, measurement.documentId, {
        page: measurement.page,
        measurementId: measurement.id,
      });
    const withNewFigure = (one: DimensionRow) =>
      one === row ? { ...row, measured: newFigure } : one;
    return (
      <Fragment key={index}>
        <ListRow
          title={title}
          subtitle={joined([figures, document && `From ${documentName(document)}`], '\n')}
          figure={formatDecimal(rowQuantity(row).toFixed())}
          trailing={
            link &&
            onOpen && (
              <IconButton
                icon="map-outline"
                label={`Show ${title} on the drawing`}
                onPress={() => onOpen(link)}
              />
            )
          }
          onPress={onPress && (() => onPress(index))}
        >
          <DrawingFlags rows={[row]} findSource={findSource} />
        </ListRow>
        {newFigure && onChange && (
          <Button
            variant="quiet"
            label="Take the new figure"
            spokenLabel={`Take the new figure for ${title}`}
            onPress={() => onChange(rows.map(withNewFigure))}
          />
        )}
      </Fragment>
    );
  }

  return (
    <Card rows label="Dimensions">
      {rows.map(renderRow)}
      <ListRow
        title="Net quantity"
        figure={formatDecimal(net)}
        unit={unit}
        figureTone={Number(net) > 0 ? 'accent' : 'danger'}
      />
    </Card>
  );
}
