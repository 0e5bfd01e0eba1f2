import {openCategories, rowsByView} from '@ongi/rules/sheets/views';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextTabs} from '../../components/controls/TextTabs.jsx';
import {Divider} from '../../components/layout/Layout.jsx';
import {SplitView, useIsWide} from '../../components/layout/SplitView.jsx';
import {Categories} from './Categories.jsx';
import {Columns} from './Columns.jsx';
import {FileHeader} from './FileHeader.jsx';
import {MappingPrompt} from './MappingPrompt.jsx';
import {RowList} from './RowList.jsx';
import {SaveBar} from './SaveBar.jsx';
import {SavedBar} from './SavedBar.jsx';

export function Preview({job}) {
  const {t} = useTranslation();
  const isWide = useIsWide();
  const [chosenTab, setTab] = useState(null);
  const {result, isSaved} = job;
  const views = useMemo(() => rowsByView(result.rows), [result]);
  const toDo = {
    categories: openCategories(result).length,
    columns: result.columns.filter(({field}) => !field).length,
  };
  // Saved rows would read differently under another mapping, so that is closed.
  const mapsBeside = isWide && !isSaved;
  const tabs = [
    !mapsBeside && 'rows',
    'columns',
    result.categories.length > 0 && 'categories',
  ].filter(Boolean);
  const tab = !isSaved && tabs.includes(chosenTab) ? chosenTab : tabs[0];

  const rows = (
    <RowList
      kind={result.kind}
      views={views}
      header={
        isSaved ? null : (
          <MappingPrompt toDo={toDo} current={tab} onOpen={setTab} />
        )
      }
    />
  );
  const bar = isSaved ? (
    <SavedBar job={job} views={views} />
  ) : (
    <SaveBar job={job} views={views} />
  );
  const tabbed = (
    <>
      <FileHeader job={job} />
      {!isSaved && (
        <TextTabs
          tabs={tabs.map(key => ({key, label: t(`sheets.tabs.${key}`)}))}
          current={tab}
          onSelect={setTab}
        />
      )}
      {tab === 'rows' && rows}
      {tab === 'columns' && <Columns job={job} />}
      {tab === 'categories' && <Categories job={job} />}
    </>
  );
  return mapsBeside ? (
    <SplitView
      list={tabbed}
      detail={
        <>
          <Divider />
          {rows}
          {bar}
        </>
      }
    />
  ) : (
    <>
      {tabbed}
      {bar}
    </>
  );
}
