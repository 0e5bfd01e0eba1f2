import {refusals} from '@ongi/rules/refusals';
import {Button} from '../../../components/controls/Button.jsx';
import {Inline} from '../../../components/layout/Layout.jsx';
import {ActionBar} from '../../../components/screen/Screen.jsx';
import {ProblemNotice} from '../../../components/states/Notice.jsx';

/** A form's pinned main button, after its `children`, under whatever stopped it. */
export function SaveBar({form, problem, children, ...button}) {
  const hasProblems = Object.keys(form.formState.errors).length > 0;
  return (
    <ActionBar>
      <ProblemNotice
        problem={form.problem ?? (hasProblems ? refusals.invalid : problem)}
      />
      <Inline gap="md">
        {children}
        <Button grow pending={form.pending} {...button} />
      </Inline>
    </ActionBar>
  );
}
