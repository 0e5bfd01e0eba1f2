import {MEASURES} from '@ongi/rules/admin/vocabulary';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Inline, Stack} from '../../../components/layout/Layout.jsx';
import {useIsWide} from '../../../components/layout/SplitView.jsx';
import {Text} from '../../../components/Text.jsx';
import {palette, radius, space} from '../../../theme.js';
import {describeMeasure} from './describeMeasure.js';

export function Totals({totals}) {
  const {t} = useTranslation();
  const isWide = useIsWide();
  return (
    <Inline wrap gap={isWide ? 'gutter' : 'sm'} style={styles.tiles}>
      {MEASURES.map(measure => (
        <Stack key={measure} accessible gap="xs" style={styles.tile}>
          <Text variant={isWide ? 'display' : 'section'} color="brand">
            {describeMeasure(t, measure, totals[measure])}
          </Text>
          <Text variant={isWide ? 'prose' : 'caption'} color="secondary">
            {t(`admin.overview.measures.${measure}`)}
          </Text>
        </Stack>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch', paddingHorizontal: space.gutter},
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    padding: space.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.control,
    backgroundColor: palette.page,
  },
});
