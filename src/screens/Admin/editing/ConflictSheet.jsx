import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Choice} from '../../../components/controls/Choice.jsx';
import {Inline, Stack} from '../../../components/layout/Layout.jsx';
import {Fact} from '../../../components/layout/Row.jsx';
import {ConfirmSheet} from '../../../components/overlays/ConfirmSheet.jsx';
import {Photo} from '../../../components/photos/Photo.jsx';
import {Text} from '../../../components/Text.jsx';
import {describeInput} from './describeInput.js';

const SIDES = ['mine', 'theirs'];

function Thumbnails({urls}) {
  return (
    <Inline wrap>
      {urls.map(url => (
        <Photo key={url} url={url} style={styles.thumbnail} />
      ))}
    </Inline>
  );
}

function Clash({field, edits, kept, onKeep}) {
  const {t} = useTranslation();
  const label = t(`admin.fields.${field}`);
  return (
    <Stack gap="sm" role="radiogroup" aria-label={label}>
      <Text variant="subtitle">{label}</Text>
      {SIDES.map(side => (
        <Stack key={side} gap="sm">
          <Choice
            boxed
            label={t(`admin.conflict.${side}`)}
            detail={describeInput(t, field, edits[side][field])}
            checked={kept === side}
            onPress={() => onKeep(side)}
          />
          {field === 'photos' && <Thumbnails urls={edits[side].photos} />}
        </Stack>
      ))}
    </Stack>
  );
}

/** Shows another editor's changes. It answers with the fields yielded to them, or null. */
export function ConflictSheet({edits, changes, onAnswer}) {
  const {t} = useTranslation();
  const [kept, setKept] = useState({});
  const fieldsThat = clash =>
    changes.filter(({clashes}) => clashes === clash).map(({field}) => field);
  const clashing = fieldsThat(true);
  const theirsAlone = fieldsThat(false);
  return (
    <ConfirmSheet
      kind="main"
      title={t('admin.conflict.title')}
      message={t('admin.conflict.message')}
      confirmLabel={t('admin.conflict.merge')}
      missing={
        clashing.some(field => !kept[field]) && t('admin.conflict.choose')
      }
      onConfirm={() =>
        onAnswer(clashing.filter(field => kept[field] === 'theirs'))
      }
      onClose={() => onAnswer(null)}>
      {clashing.length > 0 && (
        <Text variant="eyebrow">{t('admin.conflict.clashing')}</Text>
      )}
      {clashing.map(field => (
        <Clash
          key={field}
          field={field}
          edits={edits}
          kept={kept[field]}
          onKeep={side => setKept({...kept, [field]: side})}
        />
      ))}
      {theirsAlone.length > 0 && (
        <Text variant="eyebrow">{t('admin.conflict.theirsAlone')}</Text>
      )}
      {theirsAlone.map(field => (
        <Fact key={field} icon="check" label={t(`admin.fields.${field}`)}>
          {describeInput(t, field, edits.theirs[field])}
        </Fact>
      ))}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({thumbnail: {width: 48, height: 48}});
