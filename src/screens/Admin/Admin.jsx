import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {TextTabs} from '../../components/controls/TextTabs.jsx';
import {useIsWide} from '../../components/layout/SplitView.jsx';
import {Screen} from '../../components/screen/Screen.jsx';
import {useAdminSummaryQuery} from '../../store/admin.js';
import {palette, space} from '../../theme.js';
import {PaneGuardContext, useLeavePane} from './editing/paneGuard.js';
import {SectionBody} from './SectionBody.jsx';
import {sectionIcons} from './sectionIcons.js';
import {SectionRail} from './SectionRail.jsx';

const SECTIONS = Object.keys(sectionIcons);

/** The URL only mirrors the open section: navigating must not close an editor unasked. */
function useOpenSection() {
  const navigation = useNavigation();
  const leavePane = useLeavePane();
  const linked = useRoute().params?.section;
  const [{section, view}, setOpen] = useState({
    section: SECTIONS.includes(linked) ? linked : SECTIONS[0],
  });
  useEffect(() => {
    if ((linked ?? SECTIONS[0]) !== section) {
      navigation.setParams({section});
    }
  }, [navigation, linked, section]);

  const open = (next, nextView) =>
    next !== section &&
    leavePane(() => setOpen({section: next, view: nextView}));
  return {section, view, open};
}

function Sections() {
  const {t} = useTranslation();
  const isWide = useIsWide();
  const {section, view, open} = useOpenSection();
  const {data: summary} = useAdminSummaryQuery();
  const counts = {
    reviews: summary?.reportedReviews,
    feedback: summary?.openFeedback,
  };
  const Tabs = isWide ? SectionRail : TextTabs;
  return (
    <View style={[styles.fill, isWide && styles.besideRail]}>
      <Tabs
        tabs={SECTIONS.map(key => ({
          key,
          label: t(`admin.${key}.title`),
          count: counts[key],
        }))}
        current={section}
        onSelect={open}
      />
      <View style={styles.fill}>
        <SectionBody
          key={section}
          section={section}
          view={view}
          onOpen={open}
        />
      </View>
    </View>
  );
}

export default function Admin({navigation}) {
  const {t} = useTranslation();
  const paneGuard = useRef(null);
  return (
    <Screen
      wide
      title={t('common.tabs.Admin')}
      action={
        <Button
          kind="link"
          style={styles.import}
          label={t('admin.sheets')}
          onPress={() => navigation.navigate('SheetImport')}
        />
      }>
      <PaneGuardContext value={paneGuard}>
        <Sections />
      </PaneGuardContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  import: {marginRight: space.md},
  besideRail: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
});
