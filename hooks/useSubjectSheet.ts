import { useCallback, useState } from 'react';

interface SubjectSheet<Subject> {
  /** Outlives `close`, so that the sheet keeps its text while it leaves the screen. */
  subject: Subject | null;
  isVisible: boolean;
  open: (subject: Subject) => void;
  close: () => void;
}

/** The state of one sheet or dialog that serves every row of a list. */
export function useSubjectSheet<Subject>(): SubjectSheet<Subject> {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const open = useCallback((nextSubject: Subject) => {
    setSubject(nextSubject);
    setIsVisible(true);
  }, []);
  const close = useCallback(() => setIsVisible(false), []);
  return { subject, isVisible, open, close };
}
