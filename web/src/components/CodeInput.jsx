import { PinInput } from '@mantine/core';
import { useState } from 'react';

/**
 * The authenticator code, one box a digit. The sixth digit calls `mutation.mutate(code)`; when
 * that fails, the boxes are remounted empty with the first one focused.
 */
export function CodeInput({ mutation }) {
  const [failureCount, setFailureCount] = useState(0);

  return (
    <PinInput
      key={failureCount}
      length={6}
      type="number"
      oneTimeCode
      placeholder=""
      size="lg"
      gap={8}
      autoFocus
      readOnly={mutation.isPending}
      onComplete={code =>
        mutation.mutate(code, { onError: () => setFailureCount(failureCount + 1) })
      }
      aria-label="6-digit code"
      getInputProps={index => ({ 'aria-label': `Digit ${index + 1}` })}
      styles={{
        root: { justifyContent: 'center' },
        pinInput: { flex: '0 1 3.25rem', width: 'auto' },
        input: { fontSize: '1.375rem', fontWeight: 800 },
      }}
    />
  );
}
