import { useState } from 'react';

import { useTextDeck } from '../../hooks/useTransfer';
import { Header, QueryView, Screen } from '../ui';
import { TextDeckForm } from './TextDeckForm';

export function TextDeckImport({ file, ...formProps }) {
  const [options, setOptions] = useState({});
  const deckQuery = useTextDeck(file.text, options);

  if (!deckQuery.data) {
    return (
      <Screen header={<Header title="Import" />}>
        <QueryView query={deckQuery} skeletonHeights={[120, 76, 240]} />
      </Screen>
    );
  }
  return (
    <TextDeckForm
      file={file}
      deck={deckQuery.data}
      isParsing={deckQuery.isPlaceholderData}
      onChangeOptions={setOptions}
      {...formProps}
    />
  );
}
