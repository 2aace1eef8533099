import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

import { colors, typography } from '../../src/theme';

const INPUT_STYLE = {
  fontFamily: typography.figure.fontFamily,
  fontSize: typography.figure.fontSize,
  color: colors.text,
  background: 'none',
  border: 'none',
};

export function TimePicker({ initialDate, renderSheet }) {
  const [time, setTime] = useState(format(initialDate, 'HH:mm'));
  const input = (
    <input
      type="time"
      aria-label="Time"
      value={time}
      onChange={(event) => setTime(event.target.value || time)}
      style={INPUT_STYLE}
    />
  );
  return renderSheet(input, () => parse(time, 'HH:mm', initialDate));
}
