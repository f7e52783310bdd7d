import { useState } from 'react';

import { TextField } from '../../components/TextField';

/** A multiline field that refuses text above `maxLength` and says so, instead of cutting it off. */
export function LongTextField({ value, maxLength, onChangeText, error, ...fieldProps }) {
  const [isTooLong, setIsTooLong] = useState(false);

  function handleChangeText(text) {
    // Text moved here from a conflict can start above the limit, and must be able to shrink.
    const isAccepted = text.length <= Math.max(maxLength, value.length - 1);
    setIsTooLong(!isAccepted);
    if (isAccepted) {
      onChangeText(text);
    }
  }

  const lengthError = `That’s over the limit of ${maxLength.toLocaleString('en-AU')} characters, so it wasn’t added.`;
  return (
    <TextField
      multiline
      scrollEnabled={false}
      value={value}
      onChangeText={handleChangeText}
      error={isTooLong ? lengthError : error}
      {...fieldProps}
    />
  );
}
