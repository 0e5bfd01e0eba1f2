import {mayAffectBookings} from '@ongi/rules/admin/affected';
import {changesOf, mergeEdits, theirChanges} from '@ongi/rules/admin/edits';
import {adminRefusals} from '@ongi/rules/admin/refusals';
import {nanoid} from '@reduxjs/toolkit';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSchemaForm} from '../../../components/forms/useSchemaForm.js';
import {useToast} from '../../../components/overlays/Toast.jsx';
import {useFindAffectedBookingsMutation} from '../../../store/admin.js';
import {AffectedSheet} from './AffectedSheet.jsx';
import {ConflictSheet} from './ConflictSheet.jsx';
import {useQuestion} from './useQuestion.js';

/**
 * The form of a place or a program. A save sends only what changed, once the
 * editor has seen the bookings that it touches, and a save that comes second is
 * merged with the first. `submitWith(fields)` saves some fields on top of those typed.
 */
export function useRecordForm({
  resource,
  record,
  shape: {schema, toInput},
  save,
  onSaved,
}) {
  const {t} = useTranslation();
  const toast = useToast();
  const {question, ask} = useQuestion();
  const [findAffected] = useFindAffectedBookingsMutation();
  const [base, setBase] = useState(record);
  // One key for the form's life, so adding again after a lost reply makes no twin.
  const [retryKey] = useState(() => nanoid());
  const extraFields = useRef({});
  const form = useSchemaForm({schema, defaultValues: toInput(base), onSubmit});
  const {isDirty} = form.formState;

  /** Starts over from `saved`, with what `input` holds as unsaved changes to it. */
  function rebase(saved, input) {
    setBase(saved);
    form.reset(toInput(saved));
    form.reset({...toInput(saved), ...input}, {keepDefaultValues: true});
  }

  // With nothing typed, there is nothing to merge a newer record with.
  const follow = useEffectEvent(rebase);
  const isBehind = record.version > base.version && !isDirty && !form.pending;
  useEffect(() => {
    if (isBehind) {
      follow(record);
    }
  }, [isBehind, record]);

  async function confirmAffected(changes) {
    if (!base.id || !mayAffectBookings(changes)) {
      return true;
    }
    const bookings = await findAffected({
      resource,
      id: base.id,
      changes,
    }).unwrap();
    return (
      bookings.total === 0 ||
      ask(answer => (
        <AffectedSheet
          bookings={bookings}
          changes={changes}
          onAnswer={answer}
        />
      ))
    );
  }

  async function mergeWith(current, changes) {
    const edits = {
      base: toInput(base),
      mine: toInput({...base, ...changes}),
      theirs: toInput(current),
    };
    const yielded = await ask(answer => (
      <ConflictSheet
        edits={edits}
        changes={theirChanges(edits)}
        onAnswer={answer}
      />
    ));
    if (yielded) {
      rebase(current, mergeEdits(edits, yielded));
      toast(t('admin.conflict.merged'));
    }
  }

  async function onSubmit(values) {
    const sentInput = form.getValues();
    const changes = changesOf(base, {...values, ...extraFields.current});
    if (!(await confirmAffected(changes))) {
      return;
    }
    const {id, version} = base;
    const {data, error} = await save(
      id ? {id, version, ...changes} : {...values, retryKey},
    );
    if (error?.code === adminRefusals.staleEdit.code) {
      await mergeWith(error.current, changes);
    } else if (error) {
      throw error;
    } else {
      rebase(data, changesOf(sentInput, form.getValues()));
      onSaved(data, changes);
    }
  }

  function submitWith(fields = {}) {
    extraFields.current = fields;
    return form.submit();
  }

  return {form, base, isDirty, submitWith, question};
}
