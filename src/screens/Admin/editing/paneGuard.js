import {createContext, useContext, useImperativeHandle} from 'react';
import {useLeaveGuard} from '../../../components/forms/LeaveGuard.jsx';

/** Holds a ref to the leave guard of the editor that is open beside a list. */
export const PaneGuardContext = createContext(null);

/** A leave guard that Admin also asks before it shows something else in the editor's pane. */
export function useEditorGuard(hasUnsavedInput) {
  const guard = useLeaveGuard(hasUnsavedInput);
  useImperativeHandle(useContext(PaneGuardContext), () => guard);
  return guard;
}

/** Gives `leavePane(action)`, which first asks about the open editor's unsaved input. */
export function useLeavePane() {
  const guard = useContext(PaneGuardContext);
  return action =>
    guard.current ? guard.current.confirmLeaving(action) : action();
}
