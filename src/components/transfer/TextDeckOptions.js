import { capitalize, mapValues } from 'es-toolkit';

import { SEPARATORS } from '../../lib/transfer/text/separator';
import { ListGroup, Section, SwitchRow } from '../ui';
import { ChoiceRow } from './Choices';
import { getColumnLabel, truncateCell } from './columnLabels';

const SEPARATOR_CHOICES = Object.entries(SEPARATORS).map(([name, value]) => ({
  value,
  label: capitalize(name),
}));

/** `onChange` receives the TextDeckOptions with which to parse the text again. */
export function TextDeckOptions({
  deck: { columns, columnChoice, separator, hasHeader },
  onChange,
}) {
  const choices = columns.map((column) => ({
    value: column.index,
    label: getColumnLabel(column),
    description: truncateCell(column.example),
  }));

  /** Choosing the column of another field swaps the two. */
  function selectColumn(field, index) {
    const swappedChoice = mapValues(columnChoice, (otherIndex) =>
      index !== null && otherIndex === index ? columnChoice[field] : otherIndex,
    );
    onChange({ separator, hasHeader, columnChoice: { ...swappedChoice, [field]: index } });
  }

  return (
    <Section title="Columns">
      <ListGroup>
        {Object.entries(columnChoice).map(([field, index]) => (
          <ChoiceRow
            key={field}
            label={capitalize(field)}
            title={`Column for the ${field}`}
            choices={field === 'notes' ? [{ value: null, label: 'None' }, ...choices] : choices}
            selectedValue={index}
            onSelect={(selectedIndex) => selectColumn(field, selectedIndex)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ChoiceRow
          label="Separated by"
          title="Columns are separated by"
          choices={SEPARATOR_CHOICES}
          selectedValue={separator}
          onSelect={(selectedSeparator) => onChange({ separator: selectedSeparator })}
        />
        <SwitchRow
          label="First row is a header"
          isOn={hasHeader}
          onChange={(isOn) => onChange({ separator, hasHeader: isOn, columnChoice })}
        />
      </ListGroup>
    </Section>
  );
}
