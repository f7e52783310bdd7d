import { useRef, useState } from 'react';

/** Runs one asynchronous action at a time, and keeps its progress and its error. */
export function useSubmission() {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState(null);
  const isRunningRef = useRef(false);

  async function submit(action) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsSubmitting(true);
    setError(null);
    try {
      await action();
    } catch (actionError) {
      setError(actionError);
    } finally {
      isRunningRef.current = false;
      setIsSubmitting(false);
    }
  }

  return { submit, isSubmitting, error, clearError: () => setError(null) };
}
