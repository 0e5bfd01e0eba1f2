import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {ViewChips} from '../../components/controls/ViewChips.jsx';
import {Icon} from '../../components/Icon.jsx';
import {Band} from '../../components/layout/Band.jsx';
import {Inline, Stack} from '../../components/layout/Layout.jsx';
import {Text} from '../../components/Text.jsx';
import {space} from '../../theme.js';

export function FileHeader({job}) {
  const {t} = useTranslation();
  const {kind, rows, headerLine, worksheet, worksheets} = job.result;
  return (
    <Band style={styles.band}>
      <Inline gap="md" style={styles.file}>
        <Icon name="file-table-outline" size={28} color="brand" />
        <Stack gap="none" grow>
          <Text variant="subtitle" heading={2} numberOfLines={1}>
            {job.sheet.name}
          </Text>
          <Text variant="caption">
            {t('sheets.file.rows', {count: rows.length, line: headerLine})}
          </Text>
        </Stack>
        {!job.isSaved && job.busy !== 'saving' && (
          <Button
            kind="link"
            label={t('sheets.file.change')}
            aria-label={t('sheets.file.changeLabel')}
            onPress={() => job.choose(kind)}
          />
        )}
      </Inline>
      {worksheets.length > 1 && !job.isSaved && (
        <ViewChips
          label={t('sheets.file.worksheet')}
          views={worksheets}
          current={job.mapping.worksheet ?? worksheet}
          labelOf={name => name}
          onSelect={name =>
            job.remap({worksheet: name, categories: job.mapping.categories})
          }
        />
      )}
    </Band>
  );
}

const styles = StyleSheet.create({
  band: {paddingVertical: space.sm},
  file: {paddingHorizontal: space.gutter},
});
