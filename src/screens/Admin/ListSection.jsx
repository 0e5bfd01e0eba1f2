import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button.jsx';
import {SplitView, useIsWide} from '../../components/layout/SplitView.jsx';
import {ActionBar} from '../../components/screen/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {NEW} from './editing/EditorScreen.jsx';
import {useLeavePane} from './editing/paneGuard.js';
import {SearchedList} from './lists/SearchedList.jsx';
import {sectionIcons} from './sectionIcons.js';

/** A list whose rows open in `Editor` beside it, or on a phone in the screen `routeTo(id)`. */
export function ListSection({list, firstView, Editor, routeTo, canAdd}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const leavePane = useLeavePane();
  // `turn` keys the editor, which so stays in place when a new record gets its id.
  const [{id: openId, turn}, setPane] = useState({id: null, turn: 0});
  const show = id => setPane({id, turn: turn + 1});
  const {section} = list;

  function open(id) {
    if (!isWide) {
      navigation.navigate(...routeTo(id));
    } else if (id !== openId) {
      leavePane(() => show(id));
    }
  }

  const rows = (
    <>
      <SearchedList
        list={list}
        firstView={firstView}
        currentId={openId}
        onOpen={({id}) => open(id)}
      />
      {canAdd && (
        <ActionBar>
          <Button
            kind={openId ? 'outline' : 'main'}
            icon="plus"
            label={t(`admin.${section}.add`)}
            onPress={() => open(NEW)}
          />
        </ActionBar>
      )}
    </>
  );
  const pane = openId ? (
    <Editor
      key={turn}
      id={openId}
      onCreated={({id}) =>
        setPane(now => (now.turn === turn ? {id, turn} : now))
      }
      onRemoved={() => show(null)}
    />
  ) : (
    <EmptyState
      icon={sectionIcons[section]}
      title={t(`admin.${section}.pick`)}
    />
  );
  return (
    <SplitView
      list={rows}
      detail={pane}
      openKey={openId && turn}
      onClose={() => leavePane(() => show(null))}
    />
  );
}
