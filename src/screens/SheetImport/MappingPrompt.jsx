import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MenuRow} from '../../components/layout/Row.jsx';
import {palette} from '../../theme.js';

const ICONS = {categories: 'shape-outline', columns: 'table-column'};

/** Leads from the rows to each other tab that has something `toDo`. */
export function MappingPrompt({toDo, current, onOpen}) {
  const {t} = useTranslation();
  return Object.entries(toDo)
    .filter(([tab, count]) => count > 0 && tab !== current)
    .map(([tab, count]) => (
      <MenuRow
        key={tab}
        icon={ICONS[tab]}
        color="brand"
        title={t(`sheets.${tab}.review`)}
        detail={t(`sheets.${tab}.open`, {count})}
        style={styles.prompt}
        onPress={() => onOpen(tab)}
      />
    ));
}

const styles = StyleSheet.create({
  prompt: {backgroundColor: palette.brandTint},
});
