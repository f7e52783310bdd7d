import { useState } from 'react';

import { TextField } from '../../components/TextField';

/** A multiline field that refuses text above `maxLength` and says so, instead of cutting it off. */
export function LongTextField({ maxLength, onChangeText, error, ...fieldProps }) {
  const [isTooLong, setIsTooLong] = useState(false);

  function handleChangeText(text) {
    setIsTooLong(text.length > maxLength);
    if (text.length <= maxLength) {
      onChangeText(text);
    }
  }

  const lengthError = `That’s over the limit of ${maxLength.toLocaleString('en-AU')} characters, so it wasn’t added.`;
  return (
    <TextField
      multiline
      scrollEnabled={false}
      autoComplete="off"
      importantForAutofill="no"
      onChangeText={handleChangeText}
      error={isTooLong ? lengthError : error}
      {...fieldProps}
    />
  );
}
