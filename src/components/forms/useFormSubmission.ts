import { useRef, useState } from 'react';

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
  const isSavingRef = useRef(false);

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    if (!canSave || isSavingRef.current) return;
    isSavingRef.current = true;
    await saveInput().then(onSaved, () => undefined);
    isSavingRef.current = false;
  }

  return { isSubmitted, submitForm, resetSubmission: () => setIsSubmitted(false) };
}
