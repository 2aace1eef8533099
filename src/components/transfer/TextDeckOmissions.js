import { useSheet } from '../../hooks/useSheet';
import { formatCount, formatNumber } from '../../lib/text';
import { ListGroup, ListRow, Pill, Section, Sheet, SheetBody, Text } from '../ui';
import { getColumnLabel, truncateCell } from './columnLabels';
import { PagedList } from './PagedList';

/** Announces at the top of the screen what TextDeckOmissions lists at the bottom. */
export function OmissionPills({ deck }) {
  const countsByNoun = {
    'skipped row': deck.skippedRows.length,
    'skipped media file': deck.omittedMediaCount,
    'unused column': deck.omittedColumns.length,
  };
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => <Pill key={noun} label={formatCount(count, noun)} color="warning" />);
}

/** Lists what the file has and the deck will not. Renders nothing if there is no such thing. */
export function TextDeckOmissions({ deck: { skippedRows, omittedMediaCount, omittedColumns } }) {
  const sheet = useSheet();
  if (skippedRows.length + omittedMediaCount + omittedColumns.length === 0) return null;
  const skippedLabel = formatCount(skippedRows.length, 'skipped row');
  return (
    <Section title="Left out">
      <ListGroup>
        {skippedRows.length > 0 && (
          <ListRow
            icon="alert-triangle"
            label={skippedLabel}
            value="See why"
            onPress={sheet.open}
          />
        )}
        {omittedMediaCount > 0 && (
          <ListRow
            icon="image"
            label={formatCount(omittedMediaCount, 'skipped media file')}
            description="Text files can't hold images or sounds"
          />
        )}
        {omittedColumns.length > 0 && (
          <ListRow
            icon="columns"
            label={formatCount(omittedColumns.length, 'unused column')}
            description={truncateCell(omittedColumns.map(getColumnLabel).join(', '))}
          />
        )}
      </ListGroup>
      <Sheet sheet={sheet} title={skippedLabel}>
        <SheetBody>
          <Text color="secondaryText">To import every row, fix the file and choose it again.</Text>
          <PagedList
            items={skippedRows}
            renderItem={({ rowNumber, reason, front = '' }) => (
              <ListRow
                key={rowNumber}
                label={`Row ${formatNumber(rowNumber)}`}
                description={reason}
                value={truncateCell(front)}
              />
            )}
          />
        </SheetBody>
      </Sheet>
    </Section>
  );
}
