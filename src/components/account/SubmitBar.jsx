import {Button} from '../controls/Button.jsx';
import {ActionBar} from '../screen/Screen.jsx';
import {ProblemNotice} from '../states/Notice.jsx';

/** A form's pinned button, under the problem that belongs to no field. */
export function SubmitBar({form, label}) {
  return (
    <ActionBar>
      <ProblemNotice problem={form.problem} />
      <Button label={label} pending={form.pending} onPress={form.submit} />
    </ActionBar>
  );
}
