import {Button} from '../Button.jsx';
import {ProblemNotice} from '../Notice.jsx';
import {ActionBar} from '../Screen.jsx';

/** A form's pinned button, under the problem that belongs to no field. */
export function SubmitBar({form, label}) {
  return (
    <ActionBar>
      <ProblemNotice problem={form.problem} />
      <Button label={label} pending={form.pending} onPress={form.submit} />
    </ActionBar>
  );
}
