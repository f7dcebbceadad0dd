import { useState } from 'react';
import { useChooseFile } from '../data/tours/useChooseFile.js';
import { ChooseFile } from './Import/ChooseFile.js';
import { FileImport } from './Import/FileImport.js';

/** Its parameters are the file, if one has been chosen or opened already: `{uri, name, sizeBytes}`. */
export function ImportScreen({ route }) {
  const [file, setFile] = useState(route.params);
  // A file that was downloaded again can have the same URI, and must still be read again.
  const [choiceCount, setChoiceCount] = useState(0);

  const chooseFile = useChooseFile(chosen => {
    setFile(chosen);
    setChoiceCount(choiceCount + 1);
  });

  if (!file?.uri) return <ChooseFile onChoose={chooseFile} />;
  return <FileImport key={choiceCount} file={file} onChooseAnother={chooseFile} />;
}
