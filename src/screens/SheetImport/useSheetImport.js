import {MAX_SHEET_BYTES} from '@ongi/rules/sheets/limits';
import {sheetRefusals} from '@ongi/rules/sheets/refusals';
import {carriedColumns} from '@ongi/rules/sheets/views';
import {useRef, useState} from 'react';
import {useDevice} from '../../device/context.js';
import {
  usePreviewSheetMutation,
  useSaveSheetMutation,
} from '../../store/sheets.js';

/**
 * An import from choosing its file to saving it. `sheet` is the file with its
 * mapping, `result` what the server made of it, and `busy` "reading" or "saving".
 */
export function useSheetImport() {
  const {files} = useDevice();
  const [previewSheet] = usePreviewSheetMutation();
  const [saveSheet] = useSaveSheetMutation();
  const [state, setState] = useState({});
  const wanted = useRef(null);
  const change = changes => setState(current => ({...current, ...changes}));

  // Choices made while a preview is on its way are sent together after it.
  async function preview(sheet, problem) {
    const isUnderWay = wanted.current !== null;
    wanted.current = sheet;
    change({busy: 'reading', mapping: sheet.mapping, problem});
    if (isUnderWay) {
      return null;
    }
    try {
      let sent, result;
      while (sent !== wanted.current) {
        sent = wanted.current;
        result = await previewSheet(sent).unwrap();
      }
      change({busy: null, sheet: sent, result, isSaved: false});
      return result;
    } catch (refusal) {
      setState(current => ({
        ...current,
        busy: null,
        mapping: current.sheet?.mapping,
        problem: refusal,
      }));
      return null;
    } finally {
      wanted.current = null;
    }
  }

  // A corrected file keeps the choices made for the last, even if its columns moved.
  async function open(file) {
    const {categories, columns: chosen} = state.mapping ?? {};
    const result = await preview({...file, mapping: {categories}});
    if (result && chosen) {
      const columns = carriedColumns(
        chosen,
        state.result.columns,
        result.columns,
      );
      await preview({...file, mapping: {categories, columns}});
    }
  }

  async function choose(kind) {
    const picked = await files.pickSheet().catch(problem => change({problem}));
    if (picked?.size > MAX_SHEET_BYTES) {
      change({problem: sheetRefusals.tooManyBytes});
    } else if (picked) {
      await open({...picked, kind});
    }
  }

  async function save() {
    const {sheet, result} = state;
    change({busy: 'saving', problem: null});
    try {
      const saved = await saveSheet({...sheet, plan: result.plan}).unwrap();
      change({busy: null, result: saved, isSaved: true});
    } catch (problem) {
      if (problem.code === sheetRefusals.stalePreview.code) {
        await preview(sheet, problem);
      } else {
        change({busy: null, problem});
      }
    }
  }

  function remap(mapping) {
    if (state.busy !== 'saving') {
      preview({...(wanted.current ?? state.sheet), mapping});
    }
  }

  return {...state, choose, remap, save, startOver: () => setState({})};
}
