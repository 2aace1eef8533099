import { zodResolver } from '@hookform/resolvers/zod';
import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

/** A react-hook-form form with a zod `schema`. `restoredValues` count as unsaved changes. */
export function useValidatedForm(schema, defaultValues, restoredValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [mutex] = useState(() => new Mutex());
  const { reset } = form;

  useEffect(() => {
    if (restoredValues) reset(restoredValues, { keepDefaultValues: true });
  }, [reset, restoredValues]);

  /** Validates, then passes the values to `mutation`. A second tap meanwhile is ignored. */
  function submitTo(mutation, onSuccess) {
    if (mutex.isLocked()) return;
    // A rejection is shown through mutation.error.
    const runMutation = (values) =>
      Promise.allSettled([mutation.mutateAsync(values, { onSuccess })]);
    mutex.runExclusive(() => form.handleSubmit(runMutation)());
  }

  /** Returns the input props that make the return key move to the field `name`. */
  function getNextFieldProps(name) {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    };
  }

  return { ...form, submitTo, getNextFieldProps };
}
