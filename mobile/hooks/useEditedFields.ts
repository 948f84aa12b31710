import { useRef, useState } from 'react';

/**
 * Picks the fields that were edited since a form opened, so that saving keeps a colleague's change to the rest. A field
 * once picked stays so even when it is put back, since a save whose answer was lost may have changed it.
 */
export function useEditedFields<Values extends Record<string, unknown>>(current: Values) {
  const [opened] = useState(current);
  const edited = useRef(new Set<string>());

  function pickEdited(values: Values) {
    const fields = Object.entries(values);
    for (const [name, value] of fields) {
      if (JSON.stringify(value) !== JSON.stringify(opened[name])) edited.current.add(name);
    }
    return Object.fromEntries(fields.filter(([name]) => edited.current.has(name)));
  }

  return { opened, pickEdited };
}
