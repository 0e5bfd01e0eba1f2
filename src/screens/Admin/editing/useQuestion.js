import {useState} from 'react';

/**
 * Lets a save wait for the editor. `ask(answer => sheet)` shows the sheet as
 * `question`, and gives what is passed to `answer`.
 */
export function useQuestion() {
  const [question, setQuestion] = useState(null);
  const ask = sheetFor =>
    new Promise(resolve =>
      setQuestion(
        sheetFor(answer => {
          setQuestion(null);
          resolve(answer);
        }),
      ),
    );
  return {question, ask};
}
