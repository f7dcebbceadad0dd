import { useCallback, useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet.js';
import { SheetHost } from './SheetHost.js';
import { Toasts } from './Toasts.js';
import { ConfirmContext } from './useConfirm.js';

/** What can lie over the screens: sheets, a question, and toasts on top. */
export function Overlays({ children }) {
  const [asked, setAsked] = useState(null);

  const confirm = useCallback(
    question => new Promise(resolve => setAsked({ question, resolve })),
    [],
  );

  const handleAnswer = isConfirmed => {
    setAsked(null);
    asked.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      <SheetHost>
        {children}
        {asked && <ConfirmSheet question={asked.question} onAnswer={handleAnswer} />}
      </SheetHost>
      <Toasts />
    </ConfirmContext>
  );
}
