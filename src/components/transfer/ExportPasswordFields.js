import { useWatch } from 'react-hook-form';

import { MIN_FILE_PASSWORD_LENGTH } from '../../lib/transfer/exportFile';
import { PasswordField, Section } from '../ui';
import { ChoiceList } from './Choices';

const PASSWORD_CHOICES = [
  {
    value: 'encryption',
    icon: 'key',
    label: 'My encryption password',
    description: 'For your own backups',
  },
  { value: 'file', icon: 'users', label: 'A separate password', description: 'Best for sharing' },
];

const FIELD_PROPS_BY_KIND = {
  encryption: {
    label: 'Encryption password',
    hint: 'Never give this one out. To share the file, use a separate password.',
  },
  file: {
    label: 'File password',
    hint: `At least ${MIN_FILE_PASSWORD_LENGTH} characters. The file can't be opened without it.`,
    isNew: true,
  },
};

/** The `passwordKind` and `password` fields of `form`. */
export function ExportPasswordFields({ form, onSubmit }) {
  const passwordKind = useWatch({ control: form.control, name: 'passwordKind' });

  function selectKind(kind) {
    if (kind === passwordKind) return;
    form.setValue('passwordKind', kind);
    // A typed encryption password must not become the password of a shared file.
    form.resetField('password');
  }

  return (
    <>
      <Section title="Lock the file with">
        <ChoiceList
          label="Lock the file with"
          choices={PASSWORD_CHOICES}
          selectedValue={passwordKind}
          onSelect={selectKind}
        />
      </Section>
      <PasswordField
        control={form.control}
        name="password"
        onSubmitEditing={onSubmit}
        {...FIELD_PROPS_BY_KIND[passwordKind]}
      />
    </>
  );
}
