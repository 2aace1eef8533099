import { useWatch } from 'react-hook-form';

import { Column, PasswordField } from '../ui';
import { StrengthMeter } from './StrengthMeter';

/** The `newPassword` and `confirmation` fields of `form`. */
export function NewPasswordFields({ form, label }) {
  const password = useWatch({ control: form.control, name: 'newPassword' });
  return (
    <>
      <Column gap="sm">
        <PasswordField
          control={form.control}
          name="newPassword"
          label={label}
          isNew
          {...form.getNextFieldProps('confirmation')}
        />
        <StrengthMeter password={password} />
      </Column>
      <PasswordField control={form.control} name="confirmation" label="Repeat it" isNew />
    </>
  );
}
