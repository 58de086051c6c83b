import { useState } from 'react';

import { useWriteGuard } from '../../hooks/useWriteGuard';

interface SubmitOptions {
  canSave: boolean;
  /** A mutation's `mutateAsync`, which reports its own failure in an alert. */
  saveInput: () => Promise<unknown>;
  onSaved: () => void;
}

interface Submission {
  /** True after an attempt to save, until `resetSubmission` is called. */
  isSubmitted: boolean;
  submitForm: () => Promise<void>;
  resetSubmission: () => void;
}

/** Saves a valid form once, even after a double tap. A failure leaves the form as it is. */
export function useFormSubmission({ canSave, saveInput, onSaved }: SubmitOptions): Submission {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const guardWrite = useWriteGuard();

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    if (canSave) await guardWrite(saveInput, onSaved);
  }

  return { isSubmitted, submitForm, resetSubmission: () => setIsSubmitted(false) };
}
