import {SORTS} from '@ongi/rules/places/filter';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/controls/Button.jsx';
import {Choice} from '../../components/controls/Choice.jsx';
import {Sheet} from '../../components/overlays/Sheet.jsx';
import {Notice} from '../../components/states/Notice.jsx';
import {useDevice} from '../../device/context.js';

export function SortSheet({sort, locate, onChoose, onClose}) {
  const {t} = useTranslation();
  const {openSettings} = useDevice();
  const [whereabouts, setWhereabouts] = useState(null);
  const lastTapped = useRef(null);

  async function choose(choice) {
    lastTapped.current = choice;
    if (choice === 'distance') {
      setWhereabouts('locating');
      const outcome = await locate({ask: true});
      if (outcome !== 'here') {
        setWhereabouts(outcome);
        return;
      }
    }
    if (lastTapped.current === choice) {
      onChoose(choice);
      onClose();
    }
  }

  return (
    <Sheet title={t('discover.sort.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('discover.sort.title')}>
        {SORTS.map(choice => (
          <Choice
            key={choice}
            label={t(`discover.sort.${choice}`)}
            detail={choice === 'distance' && t('discover.sort.distanceHint')}
            checked={choice === sort}
            onPress={() => choose(choice)}
          />
        ))}
      </View>
      {whereabouts && (
        <Notice
          tone={whereabouts === 'locating' ? 'neutral' : 'waiting'}
          icon="crosshairs-gps"
          message={t(`discover.sort.${whereabouts}`)}>
          {whereabouts === 'unknown' && openSettings && (
            <Button
              kind="link"
              label={t('discover.sort.openSettings')}
              onPress={openSettings}
            />
          )}
        </Notice>
      )}
    </Sheet>
  );
}
